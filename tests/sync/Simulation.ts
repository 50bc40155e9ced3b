/** Drives the real store, queue and SQLite against the real server through random faults. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { toApiError } from '@/api/ApiError';
import type { Page, Snapshot, Submission, SubmissionSummary } from '@/api/types';
import { copyToDraft } from '@/offline/reconciliation';
import {
  createDepartment,
  enrolStudent,
  type Department,
  type StudentAccount,
} from '@tests/support/department';
import { buildDraft, TestDevice } from '@tests/support/TestDevice';
import { failWithNetworkError, isUpload, respondWith } from '@tests/support/TestNetwork';

import { ActivityLog } from './ActivityLog';
import { createRandom, type Random } from './random';

type Logbook = Awaited<ReturnType<TestDevice['openLogbook']>>;

interface DeviceSession {
  device: TestDevice;
  student: StudentAccount;
  data: Logbook;
}

export class Simulation {
  readonly log = new ActivityLog();
  private readonly runs = new Set<Promise<void>>();
  private readonly sessions: DeviceSession[] = [];
  private isFaulty = true;

  private constructor(
    private readonly random: Random,
    private readonly department: Department,
    private readonly students: StudentAccount[],
  ) {}

  /** Two students share two devices, so that both user switches and conflicts occur. */
  static async create(seed: number) {
    const department = await createDepartment();
    const other = await enrolStudent(department.head, 'Zeynep Demir', department.consultant);
    const simulation = new Simulation(createRandom(seed), department, [department.student, other]);
    await simulation.addDevice();
    await simulation.addDevice();
    return simulation;
  }

  async runStep() {
    const session = this.random.pick(this.sessions);
    const value = this.random.next();
    if (value < 0.35) await this.startForm(session);
    else if (value < 0.55) await this.editForm(session);
    else if (value < 0.68) await this.synchronize(session);
    // Later steps run while this request is in flight.
    else if (value < 0.76) void this.synchronize(session);
    else if (value < 0.92) await this.reviewForm();
    else if (value < 0.96) await this.restart(session, session.student);
    else await this.restart(session, this.random.pick(this.students), true);
  }

  /** Runs `crash` a few milliseconds after both devices have begun to upload. */
  async runDuringUploads(crash: () => Promise<void>) {
    for (const session of this.sessions) {
      for (let index = 0; index < 5; index++) await this.startForm(session);
      void this.synchronize(session);
    }
    await sleep(this.random.next() * 20);
    await crash();
  }

  /** Ends the faults, lets every device finish, and checks the invariants. */
  async verify() {
    this.isFaulty = false;
    await Promise.all(this.runs);
    const serverCopies = new Map<string, Submission>();
    const draftNotes = new Set<unknown>();
    for (const student of this.students) {
      // The second pass downloads what the other device uploaded in the first.
      for (const session of [...this.sessions, ...this.sessions])
        await this.drain(session, student);
      const { submissions } = await student.api.get<Snapshot>('/sync');
      const expected = new Map(submissions.map((submission) => [submission.id, submission]));
      expected.forEach((submission, id) => serverCopies.set(id, submission));
      for (const { data } of this.sessions) {
        const state = data.logbook.state.getState();
        assert.equal(serialize(state.serverCopies), serialize(expected), 'copies must converge');
        state.localCopies.forEach(({ values }) => draftNotes.add(values.note));
      }
    }
    this.log.verify(serverCopies, draftNotes);
    return { formCount: serverCopies.size, reviewCount: this.log.decisions.length };
  }

  private async addDevice() {
    const device = await TestDevice.create();
    device.network.interceptor = async (request, forward) => {
      device.network.requests.length = 0;
      const fault = this.isFaulty ? this.random.next() : 1;
      if (fault < 0.12) return failWithNetworkError();
      if (fault < 0.17) return respondWith(request, 200, '<html>Log in</html>');
      const response = await forward();
      if (isUpload(request)) this.log.recordUploadResponse(request, response);
      return fault < 0.35 ? failWithNetworkError() : response;
    };
    const student = this.department.student;
    this.sessions.push({ device, student, data: await device.openLogbook(student) });
  }

  private synchronize({ data }: DeviceSession) {
    const run = data.syncEngine.synchronize().finally(() => this.runs.delete(run));
    this.runs.add(run);
    return run;
  }

  private startForm(session: DeviceSession) {
    return this.writeForm(session, buildDraft({ ...this.department, student: session.student }));
  }

  private async writeForm(session: DeviceSession, draft: ReturnType<typeof buildDraft>) {
    const { logbook, getForm } = session.data;
    const note = randomUUID().replace(/\d/g, (digit) => 'ghijklmnop'[Number(digit)]!);
    const edited = { ...draft, values: { ...draft.values, note } };
    await (this.random.next() < 0.75 ? logbook.queueDraft(edited) : logbook.saveDraft(edited));
    const stored = getForm(draft.id);
    if (stored?.values.note !== note) return;
    this.log.lastNotes.set(`${this.sessions.indexOf(session)} ${draft.id}`, note);
    if (stored.status !== 'draft') this.log.submittedIds.add(draft.id);
  }

  private async editForm(session: DeviceSession) {
    const { localCopies, serverCopies } = session.data.logbook.state.getState();
    const drafts = [...localCopies.values()].filter(({ status }) => status === 'draft');
    const rejected = [...serverCopies.values()]
      .filter(({ id, status }) => status === 'rejected' && !localCopies.has(id))
      .map((serverCopy) => copyToDraft(serverCopy, this.department.template));
    const candidates = rejected.length > 0 && this.random.next() < 0.6 ? rejected : drafts;
    if (candidates.length > 0) await this.writeForm(session, this.random.pick(candidates));
  }

  private async reviewForm() {
    const { consultant, approve, reject } = this.department;
    try {
      const query = { status: 'pending', limit: 500 };
      const { items } = await consultant.api.get<Page<SubmissionSummary>>('/submissions', query);
      if (items.length === 0) return;
      const target = this.random.pick(items);
      const { status } = await (this.random.next() < 0.5 ? approve(target) : reject(target));
      this.log.decisions.push({ id: target.id, revision: target.revision, action: status });
    } catch (error) {
      const { status } = toApiError(error);
      if (status !== null && status !== 503) throw error;
    }
  }

  /** Abandons whatever is in flight. A deliberate sign-out also clears the cache. */
  private async restart(session: DeviceSession, student: StudentAccount, isSignOut = false) {
    const { syncEngine, logbook } = session.data;
    syncEngine.stop();
    // An empty write waits for the transaction in progress, as the end of a process would.
    await (isSignOut ? logbook.clearCache() : logbook.applyUploadOutcomes([]));
    session.student = student;
    session.data = await session.device.openLogbook(student);
  }

  private async drain(session: DeviceSession, student: StudentAccount) {
    await this.restart(session, student);
    for (let attempt = 0; attempt < 100; attempt++) {
      await this.synchronize(session);
      if (!session.data.syncEngine.status.getState().error) break;
      await sleep(300);
    }
    assert.equal(session.data.logbook.listQueued().length, 0, 'the queue must drain');
  }
}

function serialize(documentById: ReadonlyMap<string, object>) {
  return JSON.stringify([...documentById].sort(([a], [b]) => a.localeCompare(b)));
}
