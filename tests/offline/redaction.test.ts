import { redactAnswer } from '@/api/graduation';
import { createSyncedLogbook } from '@tests/support/logbook';
import { failWithNetworkError } from '@tests/support/TestNetwork';

type SyncedLogbook = Awaited<ReturnType<typeof createSyncedLogbook>>;

async function readDeviceRows({ device }: SyncedLogbook) {
  const query = 'SELECT body FROM local_submissions UNION ALL SELECT body FROM server_submissions';
  return JSON.stringify(await device.sqlite.getAllAsync(query, []));
}

test('a name that is redacted while its upload is being retried ends up nowhere', async () => {
  const logbook = await createSyncedLogbook();
  const { department, network } = logbook;
  network.interceptor = (_, forward) => forward().then(failWithNetworkError);
  const id = await logbook.queueForm({ note: 'Fatma Yılmaz' });
  await logbook.synchronize();
  await redactAnswer(department.head.api, id, { field_key: 'note' });
  expect(await readDeviceRows(logbook)).toContain('Fatma');

  network.interceptor = null;
  await logbook.synchronize();
  expect(logbook.getStatuses(id)).toEqual(['pending']);
  expect(await readDeviceRows(logbook)).not.toContain('Fatma');
  expect(JSON.stringify(await department.getSubmission(id))).not.toContain('Fatma');
});

test('a redacted name leaves the cached answers and comments at the next sync', async () => {
  const logbook = await createSyncedLogbook();
  const { head, consultant, submit } = logbook.department;
  const { id } = await submit({ note: 'Fatma Yılmaz' });
  const review = { decision: 'reject', revision: 1, reason: 'Do not name Fatma.' };
  await consultant.api.post(`/submissions/${id}/review`, review);
  await logbook.synchronize();
  await redactAnswer(head.api, id, { field_key: 'note' });
  await logbook.synchronize();
  expect(await readDeviceRows(logbook)).toContain('Do not name •••.');
  expect(await readDeviceRows(logbook)).not.toContain('Fatma');
});
