import { startTestServer } from '@tests/support/testServer';

import { signInDemoAccounts } from './sceneLoading';

export default async function startServer() {
  const server = await startTestServer('--web-directory', 'dist/web');
  process.env.PINARD_TEST_SERVER_URL = server.url;
  process.env.PINARD_TEST_ACCOUNTS = JSON.stringify(await signInDemoAccounts(), (key, value) =>
    key === 'api' ? undefined : value,
  );
  return server.stop;
}
