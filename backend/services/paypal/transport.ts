import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { isLoopback } from '../../config/settings';

export interface PayPalAccount {
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  webhookId: string;
}

const TIMEOUT_MS = 12_000;
const RENEW_EARLY_MS = 60_000;

interface Token {
  value: string;
  renewAt: number;
}

/** Sends signed-in requests and gives the answer whatever its status. It throws only where there is none. */
export function createTransport({
  baseUrl,
  clientId,
  clientSecret,
}: PayPalAccount): (request: AxiosRequestConfig) => Promise<AxiosResponse> {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    ...(isLoopback(baseUrl) && { proxy: false }),
  });
  let token: Token | undefined;
  let fetching: Promise<Token> | undefined;

  async function fetchToken(): Promise<Token> {
    const { data } = await http.post<{ access_token: string; expires_in: number }>(
      '/v1/oauth2/token',
      new URLSearchParams({ grant_type: 'client_credentials' }),
      { auth: { username: clientId, password: clientSecret } },
    );
    const lifeMs = data.expires_in * 1000;
    return (token = {
      value: data.access_token,
      renewAt: Date.now() + lifeMs - Math.min(RENEW_EARLY_MS, lifeMs / 2),
    });
  }

  // Callers share one fetch, and a failed one is forgotten.
  async function currentToken(refused?: Token): Promise<Token> {
    if (token && token !== refused && Date.now() < token.renewAt) return token;
    return (fetching ??= fetchToken().finally(() => (fetching = undefined)));
  }

  const sendWith = ({ value }: Token, request: AxiosRequestConfig): Promise<AxiosResponse> =>
    http.request({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${value}`, 'Content-Type': 'application/json' },
      validateStatus: null,
    });

  return async (request) => {
    const first = await currentToken();
    const response = await sendWith(first, request);
    return response.status === 401 ? sendWith(await currentToken(first), request) : response;
  };
}
