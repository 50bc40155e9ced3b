import { startTestServer, type TestServer } from './testServer';

declare global {
  var testServer: TestServer;
}

export default async function startServer() {
  globalThis.testServer = await startTestServer('--empty');
  process.env.PINARD_TEST_SERVER_URL = globalThis.testServer.url;
}
