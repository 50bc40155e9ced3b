import type { Snapshot } from '@/api/types';
import { copyToDraft } from '@/offline/reconciliation';
import { enrolStudent } from '@tests/support/department';
import { createSyncedLogbook } from '@tests/support/logbook';
import { buildDraft, TestDevice } from '@tests/support/TestDevice';
import { isUpload } from '@tests/support/TestNetwork';

async function resubmitFromTwoDevices() {
  const phone = await createSyncedLogbook();
  const { department } = phone;
  const laptop = await (await TestDevice.create()).openLogbook(department.student);
  const rejected = await department.reject(await department.submit());
  for (const [weight, { logbook, syncEngine }] of [
    [3100, phone] as const,
    [3200, laptop] as const,
  ]) {
    await syncEngine.synchronize();
    const draft = copyToDraft(rejected, department.template);
    await logbook.queueDraft({ ...draft, values: { ...draft.values, weight } });
  }
  await phone.syncEngine.synchronize();
  await laptop.syncEngine.synchronize();
  return { department, laptop, id: rejected.id };
}

test('of two resubmissions one wins, and the other is a draft of the same form', async () => {
  const { department, laptop, id } = await resubmitFromTwoDevices();
  expect(laptop.getForm(id)).toMatchObject({
    status: 'draft',
    hasConflict: true,
    values: { weight: 3200 },
    serverCopy: { status: 'pending', values: { weight: 3100 } },
  });
  expect(await department.listSubmissions()).toHaveLength(1);
});

test('a conflict draft cannot replace a pending revision', async () => {
  const { laptop, id } = await resubmitFromTwoDevices();
  await laptop.logbook.queueDraft(laptop.getForm(id)!.localCopy!);
  expect(laptop.getForm(id)?.status).toBe('draft');
});

test('a conflict draft becomes the next revision after a rejection', async () => {
  const { department, laptop, id } = await resubmitFromTwoDevices();
  await department.reject({ id, revision: 2 });
  await laptop.syncEngine.synchronize();
  await laptop.logbook.queueDraft(laptop.getForm(id)!.localCopy!);
  await laptop.syncEngine.synchronize();
  expect(await department.getSubmission(id)).toMatchObject({
    revision: 3,
    values: { weight: 3200 },
  });
});

test('a download leaves a draft alone', async () => {
  const { department, logbook, synchronize, getForm } = await createSyncedLogbook();
  const draft = buildDraft(department, { weight: '3,2' });
  await logbook.saveDraft(draft);
  await department.submit();
  await synchronize();
  expect(getForm(draft.id)?.localCopy).toEqual(draft);
});

test('a late autosave does not turn a queued form back into a draft', async () => {
  const { department, logbook, getStatuses } = await createSyncedLogbook();
  const draft = buildDraft(department);
  await Promise.all([logbook.queueDraft(draft), logbook.saveDraft(draft)]);
  expect(getStatuses(draft.id)).toEqual(['queued']);
});

test('a form that a snapshot lacks is queued again under its own id', async () => {
  const { department, logbook, queueForm, synchronize } = await createSyncedLogbook();
  const olderSnapshot = await department.student.api.get<Snapshot>('/sync');
  const id = await queueForm();
  await synchronize();
  await logbook.applySnapshot(olderSnapshot, 'restored');
  expect(logbook.listQueued()).toMatchObject([{ id, revision: 1, values: { weight: 3250 } }]);
});

test("the next student sees and sends nothing of the previous student's forms", async () => {
  const first = await createSyncedLogbook();
  const { department, device, network } = first;
  await first.queueForm();
  await first.queueForm();
  const second = await device.openLogbook(await enrolStudent(department.head, 'Zeynep Demir'));
  await second.syncEngine.synchronize();
  expect([second.countUnsent().formCount, network.requests.filter(isUpload)]).toEqual([0, []]);
});

test('a response that arrives after sign-out is dropped', async () => {
  const { department, device, network, logbook, syncEngine, queueForm } =
    await createSyncedLogbook();
  await queueForm();
  await queueForm();
  network.interceptor = async (_, forward) => {
    const response = await forward();
    syncEngine.stop();
    await logbook.clearCache();
    return response;
  };
  await syncEngine.synchronize();
  const reopened = await device.openLogbook(department.student);
  const { catalog, serverCopies, localCopies } = reopened.logbook.state.getState();
  expect([catalog, serverCopies.size, localCopies.size]).toEqual([null, 0, 2]);
});
