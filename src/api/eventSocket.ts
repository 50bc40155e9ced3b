export interface EventSocketListener {
  /** The server sends one hint after authentication, and one after each change. */
  onHint(): void;
  onClose(code: number): void;
}

/** Opens `/events` as `token`. Returns a function that closes it without calling `listener`. */
export type OpenEventSocket = (token: string, listener: EventSocketListener) => () => void;

export const UNAUTHORIZED_CLOSE_CODE = 4401;

export function createEventSocketOpener(apiBaseUrl: string): OpenEventSocket {
  return (token, listener) => {
    const socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => listener.onHint();
    socket.onclose = ({ code }) => listener.onClose(code);
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  };
}
