import type { RefusalBody } from '@goodround/contract';
import { AxiosError, create, isCancel, type AxiosRequestConfig } from 'axios';
import { setOffline } from '@/stores/offline';
import { useSession } from '@/stores/session';
import { SERVER_URL } from '@/utils/serverUrl';
import { ApiError } from './apiError';

export const API_URL = `${SERVER_URL}/api`;

const http = create({ baseURL: API_URL, timeout: 15_000, transitional: { clarifyTimeoutError: true } });

function toApiError({ code, response }: AxiosError<Partial<RefusalBody> | undefined>): ApiError {
  if (code === AxiosError.ETIMEDOUT)
    return new ApiError('slow', 'This is taking too long. Please try again.');
  const { message, fields } = response?.data ?? {};
  if (response && message) return new ApiError('refused', message, response.status, fields);
  // An answer without our message is a proxy's, standing in for a server that it could not reach.
  return new ApiError('unreachable', 'We could not reach the server. Check your connection and try again.');
}

async function request<T>(config: AxiosRequestConfig): Promise<T> {
  const { token } = useSession.getState();
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    const { data } = await http.request<T>({ ...config, headers });
    setOffline(false);
    return data;
  } catch (cause) {
    if (isCancel(cause) || !(cause instanceof AxiosError)) throw cause;
    const error = toApiError(cause);
    if (error.kind === 'unreachable') setOffline(true);
    if (error.status === 401 && token && token === useSession.getState().token) {
      useSession.setState({ expired: true });
    }
    throw error;
  }
}

const sending =
  (method: string) =>
  <T = void>(url: string, data?: unknown, config?: AxiosRequestConfig): Promise<T> =>
    request<T>({ ...config, method, url, data });

/** Each call gives the answer's body, or throws an `ApiError`. */
export const api = {
  get: <T>(url: string, params?: object, config?: AxiosRequestConfig): Promise<T> =>
    request<T>({ ...config, url, params }),
  post: sending('post'),
  put: sending('put'),
  patch: sending('patch'),
  delete: sending('delete'),
};

export function idempotent(key: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': key } };
}
