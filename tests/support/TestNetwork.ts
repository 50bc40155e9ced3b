import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { EventSocketListener, OpenEventSocket } from '@/api/eventSocket';
import type { ConnectivityMonitor } from '@/providers/dependencies';

import { createTestHttpClient } from './department';

export type Request = InternalAxiosRequestConfig;
type Interceptor = (
  request: Request,
  forward: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export function failWithNetworkError(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
}

export async function respondWith(
  request: Request,
  status: number,
  data: unknown,
  headers: Record<string, string> = {},
): Promise<AxiosResponse> {
  return { config: request, status, statusText: '', data, headers };
}

/** Answers as the Pinard server does when it fails. */
export function respondWithServerError(request: Request, status = 500, code = 'internal_error') {
  const headers = { 'x-server-time': new Date().toISOString() };
  return respondWith(request, status, { code, message: code, details: {} }, headers);
}

export function isUpload(request: Request) {
  return request.method !== 'get' && Boolean(request.url?.startsWith('/submissions/'));
}

/** The link between one device and the real server. */
export class TestNetwork implements ConnectivityMonitor {
  readonly httpClient = createTestHttpClient();
  readonly requests: Request[] = [];
  /** Replaces the transport until it is set to null. */
  interceptor: Interceptor | null = null;
  /** The open event sockets. They stay silent until `sendHint` or `closeSockets`. */
  readonly sockets = new Set<EventSocketListener>();
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor() {
    this.httpClient.defaults.adapter = (request) => {
      this.requests.push(request);
      const forward = () => getAdapter('http')(request);
      return this.interceptor ? this.interceptor(request, forward) : forward();
    };
  }

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  readonly openEventSocket: OpenEventSocket = (_, listener) => {
    this.sockets.add(listener);
    return () => void this.sockets.delete(listener);
  };

  sendHint() {
    this.sockets.forEach((socket) => socket.onHint());
  }

  closeSockets(code: number) {
    for (const socket of [...this.sockets]) {
      this.sockets.delete(socket);
      socket.onClose(code);
    }
  }

  /** Changes only what the operating system reports. */
  reportConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }

  disconnect() {
    this.interceptor = failWithNetworkError;
    this.reportConnected(false);
  }

  reconnect() {
    this.interceptor = null;
    this.reportConnected(true);
  }
}
