import type { Account } from '@tests/support/department';
import { getServerUrl } from '@tests/support/testServer';

export function buildStorageState(account: Account | null, language?: string) {
  const session = account && { token: account.token, profile: account.profile };
  const localStorage = [{ name: 'pinard.session', value: JSON.stringify({ session, language }) }];
  return { cookies: [], origins: [{ origin: getServerUrl(), localStorage }] };
}
