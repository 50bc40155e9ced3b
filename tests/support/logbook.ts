import type { Answers } from '@/api/types';

import { createDepartment } from './department';
import { buildDraft, TestDevice } from './TestDevice';

/** A student's device after its first download, without the user interface. */
export async function createSyncedLogbook() {
  const department = await createDepartment();
  const device = await TestDevice.create();
  const data = await device.openLogbook(department.student);
  await data.syncEngine.synchronize();
  return {
    ...data,
    department,
    device,
    network: device.network,
    synchronize: () => data.syncEngine.synchronize(),
    async queueForm(values?: Answers) {
      const draft = buildDraft(department, values);
      await data.logbook.queueDraft(draft);
      return draft.id;
    },
    getStatuses: (...ids: string[]) => ids.map((id) => data.getForm(id)?.status),
  };
}
