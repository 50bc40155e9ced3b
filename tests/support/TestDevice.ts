import { randomUUID } from 'node:crypto';

import { Api } from '@/api/Api';
import type { Answers } from '@/api/types';
import { findForm } from '@/offline/forms';
import { migrateDatabase } from '@/offline/migrations';
import { openStudentData } from '@/offline/StudentData';
import type { LocalSubmission } from '@/offline/types';

import { getDate, type Department, type StudentAccount } from './department';
import { ManualClock } from './ManualClock';
import { openSqlite } from './sqlite';
import { TestNetwork } from './TestNetwork';

/** A phone: its SQLite file, network and clock outlive every start of the app. */
export class TestDevice {
  readonly network = new TestNetwork();
  readonly clock = new ManualClock();

  private constructor(readonly sqlite: Awaited<ReturnType<typeof openSqlite>>) {}

  static async create(databaseFile?: Uint8Array) {
    return new TestDevice(await openSqlite(databaseFile));
  }

  /** Opens a student's store and upload queue without the user interface. */
  async openLogbook(student: Pick<StudentAccount, 'token' | 'profile'>) {
    const api = new Api(this.network.httpClient, { token: student.token, getLanguage: () => 'en' });
    const database = await migrateDatabase(this.sqlite);
    const data = await openStudentData(database, student.profile.id, api, this.clock);
    return { ...data, getForm: (id: string) => findForm(data.logbook.state.getState(), id) };
  }
}

export function buildDraft(
  { template, student }: Pick<Department, 'template' | 'student'>,
  values: Answers = {},
): LocalSubmission {
  return {
    id: randomUUID(),
    status: 'draft',
    enrollmentId: student.enrollmentId,
    template,
    revision: 1,
    startedOn: getDate(),
    values: { date: getDate(), weight: '3250', ...values },
    notice: null,
    updatedAt: new Date().toISOString(),
  };
}
