import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { ApiError } from './ApiError';
import type { Schemas } from './types';

interface ApiOptions {
  getLanguage: () => string;
  token?: string;
  onUnauthorized?: () => void;
}

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'details' in body;
}

/** Makes requests with one fixed token, so that a request can never run as the next user. */
export class Api {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly options: ApiOptions,
  ) {}

  /** Returns the whole response of a 2xx or 304, and throws `ApiError` otherwise. */
  async send<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const { token, getLanguage, onUnauthorized } = this.options;
    const response = await this.httpClient
      .request({
        ...config,
        validateStatus: null,
        headers: {
          'Accept-Language': getLanguage(),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...config.headers,
        },
      })
      .catch((error: unknown) => {
        const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT';
        throw new ApiError(isTimeout ? 'timeout' : 'network_error');
      });
    // A Wi-Fi login page or a proxy can answer with any status, but not with this header.
    if (!response.headers['x-server-time']) throw new ApiError('unexpected_response');
    if (response.status < 400) return response;
    if (response.status === 401) onUnauthorized?.();
    const body: unknown = response.data;
    throw isErrorResponse(body)
      ? new ApiError(body.code, response.status, body.details, body.message)
      : new ApiError(response.status === 403 ? 'forbidden' : 'unknown', response.status);
  }

  get<Body>(url: string, params?: object): Promise<Body> {
    return this.requestJson({ url, params });
  }

  post<Body>(url: string, data?: object, params?: object): Promise<Body> {
    return this.requestJson({ method: 'POST', url, data, params });
  }

  put<Body>(url: string, data: object): Promise<Body> {
    return this.requestJson({ method: 'PUT', url, data });
  }

  patch<Body>(url: string, data: object): Promise<Body> {
    return this.requestJson({ method: 'PATCH', url, data });
  }

  delete<Body>(url: string): Promise<Body> {
    return this.requestJson({ method: 'DELETE', url });
  }

  /** Returns bytes, because reading a CSV as text would drop its byte-order mark. */
  async getBytes(url: string, params?: object): Promise<Uint8Array<ArrayBuffer>> {
    const response = await this.send<ArrayBuffer>({ url, params, responseType: 'arraybuffer' });
    return new Uint8Array(response.data);
  }

  private async requestJson<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { data } = await this.send<Body>(config);
    if (typeof data !== 'object' || data === null) throw new ApiError('unexpected_response');
    return data;
  }
}
