import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { Api } from '@/api/Api';
import { createHttpClient } from '@/api/httpClient';
import { respondWith, TestNetwork } from '@tests/support/TestNetwork';

test('the timeout of a request is 15 seconds', () => {
  expect(createHttpClient('').defaults.timeout).toBe(15_000);
});

test('a server that never answers gives the timeout error', async () => {
  const server = createServer(() => undefined).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const api = new Api(new TestNetwork().httpClient, { getLanguage: () => 'en' });
  await expect(api.send({ baseURL, timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
  server.close();
});

test('a 401 of the Pinard server ends the session', async () => {
  const onUnauthorized = jest.fn();
  const api = new Api(new TestNetwork().httpClient, { getLanguage: () => 'en', onUnauthorized });
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalled();
});

test('a 401 of a Wi-Fi login page does not end the session', async () => {
  const onUnauthorized = jest.fn();
  const network = new TestNetwork();
  network.interceptor = (request) => respondWith(request, 401, '<html>Log in</html>');
  const api = new Api(network.httpClient, { getLanguage: () => 'en', onUnauthorized });
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unexpected_response' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
