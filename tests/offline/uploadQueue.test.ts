import { waitFor } from '@testing-library/react-native';

import type { Page } from '@/api/types';
import { computeRetryDelayMs } from '@/offline/SyncEngine';
import { createSyncedLogbook } from '@tests/support/logbook';
import {
  failWithNetworkError,
  isUpload,
  respondWith,
  respondWithServerError,
} from '@tests/support/TestNetwork';

test('a retry after a lost response keeps the rejection and makes no draft', async () => {
  const { department, network, queueForm, synchronize, getForm } = await createSyncedLogbook();
  const id = await queueForm();
  network.interceptor = (_, forward) => forward().then(failWithNetworkError);
  await synchronize();
  expect(getForm(id)?.status).toBe('queued');
  await department.reject({ id, revision: 1 });
  network.interceptor = null;
  await synchronize();
  expect(getForm(id)).toMatchObject({
    status: 'rejected',
    localCopy: undefined,
    serverCopy: { history: [{ action: 'submitted' }, { action: 'rejected' }] },
  });
});

test.each([429, 500, 503])('status %i leaves the form queued', async (status) => {
  const { network, queueForm, synchronize, getStatuses } = await createSyncedLogbook();
  const id = await queueForm();
  network.interceptor = (request) => respondWithServerError(request, status);
  await synchronize();
  expect(getStatuses(id)).toEqual(['queued']);
});

test('a refused form becomes a draft with its reason and blocks no other', async () => {
  const { queueForm, synchronize, getForm, getStatuses } = await createSyncedLogbook();
  const ids = [await queueForm({ weight: 9000 }), await queueForm(), await queueForm()];
  await synchronize();
  expect(getStatuses(...ids)).toEqual(['draft', 'pending', 'pending']);
  expect(getForm(ids[0]!)?.localCopy).toMatchObject({
    values: { weight: 9000 },
    notice: { code: 'invalid_values', fieldErrors: { weight: 'above_max' } },
  });
});

test('a form that always gets a 500 keeps its values and blocks no other', async () => {
  const { network, queueForm, synchronize, getForm, getStatuses } = await createSyncedLogbook();
  const ids = [await queueForm({ note: 'fails' }), await queueForm(), await queueForm()];
  network.interceptor = (request, forward) =>
    String(request.data).includes('fails') ? respondWithServerError(request) : forward();
  await synchronize();
  expect(getStatuses(...ids)).toEqual(['queued', 'pending', 'pending']);
  expect(getForm(ids[0]!)?.localCopy).toMatchObject({
    values: { note: 'fails' },
    notice: { code: 'internal_error' },
  });
});

test('a form whose request is always dropped delays the others by one run', async () => {
  const { network, queueForm, synchronize, getStatuses } = await createSyncedLogbook();
  const ids = [await queueForm({ note: 'fails' }), await queueForm()];
  network.interceptor = (request, forward) =>
    String(request.data).includes('fails') ? failWithNetworkError() : forward();
  await synchronize();
  await synchronize();
  expect(getStatuses(...ids)).toEqual(['queued', 'pending']);
});

test('a backlog is uploaded in batches of 100', async () => {
  const { department, network, queueForm, synchronize } = await createSyncedLogbook();
  for (let index = 0; index < 150; index++) await queueForm();
  await synchronize();
  const uploadUrls = network.requests.filter(isUpload).map(({ url }) => url);
  expect(uploadUrls).toEqual(['/submissions/batch', '/submissions/batch']);
  const stored = await department.head.api.get<Page<unknown>>('/submissions', { limit: 500 });
  expect(stored.items).toHaveLength(150);
});

test.each([200, 302, 401, 403])(
  'a Wi-Fi login page with status %i changes nothing, and the timer resumes the upload',
  async (status) => {
    const { device, network, logbook, queueForm, synchronize, getStatuses } =
      await createSyncedLogbook();
    const ids = [await queueForm(), await queueForm()];
    const stateBefore = logbook.state.getState();
    network.interceptor = (request) => respondWith(request, status, '<html>Log in</html>');
    await synchronize();
    expect(logbook.state.getState()).toBe(stateBefore);
    network.interceptor = null;
    device.clock.advance(2_000);
    await waitFor(() => expect(getStatuses(...ids)).toEqual(['pending', 'pending']));
  },
);

test('the queue drains by itself after an outage of 20 minutes', async () => {
  const { device, network, syncEngine, queueForm, synchronize, getStatuses } =
    await createSyncedLogbook();
  const id = await queueForm();
  network.interceptor = failWithNetworkError;
  await synchronize();
  for (let minute = 0; minute <= 20; minute++) {
    if (minute === 20) network.interceptor = null;
    device.clock.advance(60_000);
    await waitFor(() => expect(syncEngine.status.getState().isSyncing).toBe(false));
  }
  expect(getStatuses(id)).toEqual(['pending']);
});

test('the retry delay doubles up to a minute', () => {
  expect([1, 2, 3, 6, 2000].map((count) => computeRetryDelayMs(count, 1))).toEqual([
    2_000, 4_000, 8_000, 60_000, 60_000,
  ]);
});

test('jitter shortens the retry delay by at most half', () => {
  expect(computeRetryDelayMs(1, 0)).toBe(1_000);
});

test('an unchanged snapshot is not written again', async () => {
  const { logbook, synchronize } = await createSyncedLogbook();
  const stateBefore = logbook.state.getState();
  await synchronize();
  expect(logbook.state.getState()).toBe(stateBefore);
});
