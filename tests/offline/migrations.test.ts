import { readFileSync } from 'node:fs';

import type { Profile } from '@/api/types';
import { migrateDatabase } from '@/offline/migrations';
import { expectText, launchAppAs, openTab } from '@tests/support/app';
import { createApi } from '@tests/support/department';
import { openSqlite } from '@tests/support/sqlite';
import { TestDevice } from '@tests/support/TestDevice';

import profile from './fixtures/profile.json';

test('a database of schema version 1 opens with its drafts, queue and cache', async () => {
  const device = await TestDevice.create(readFileSync('tests/offline/fixtures/version-1.sqlite'));
  device.network.disconnect();
  await launchAppAs({ token: 'token', profile: profile as Profile, api: createApi() }, device);
  await openTab('Forms');
  for (const text of ['Drafts (2)', 'Queued (1)', 'Approved (1)', '3100 g', '3,2 g', '3,300 g']) {
    await expectText(text);
  }
  await openTab('Help');
  await expectText(/The ward has no signal/);
});

test('a database of a newer release is refused', async () => {
  const connection = await openSqlite();
  await connection.execAsync('PRAGMA user_version = 999');
  await expect(migrateDatabase(connection)).rejects.toThrow('user_version=999');
});
