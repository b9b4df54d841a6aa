import type { FieldErrors } from '@goodround/contract';

/** `slow` and `unreachable` calls may or may not have been carried out. */
export type FailureKind = 'refused' | 'slow' | 'unreachable';

/** Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly status?: number,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

/** Whether the server gave a definite no, which asking again would not change. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status !== undefined && error.status < 500 && error.status !== 429
  );
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
