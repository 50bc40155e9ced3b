import { create, type AxiosInstance } from 'axios';

const HTTP_TIMEOUT_MS = 15_000;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return create({
    baseURL: baseUrl,
    timeout: HTTP_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
  });
}
