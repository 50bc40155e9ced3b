/** A failed request. `status` is null unless the response came from the Pinard server. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
    message: string = code,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** Whether the server has refused this input, so that a retry cannot succeed. */
  get isRefusal(): boolean {
    return this.status !== null && [403, 409, 413, 422].includes(this.status);
  }

  /** The error code of each invalid field of a 422 response. */
  get fieldErrors(): Record<string, string> {
    return (this.details.fields as Record<string, string> | undefined) ?? {};
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('unknown', null, {}, String(error));
}
