import { startTestServer } from '@tests/support/testServer';

export default async function startServer() {
  const server = await startTestServer('--web-directory', 'dist/web');
  process.env.PINARD_TEST_SERVER_URL = server.url;
  return server.stop;
}
