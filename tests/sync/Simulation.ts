/** Drives the real store, queue and SQLite against the real server through random faults. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { toApiError } from '@/api/ApiError';
import type { Page, Snapshot, SubmissionSummary } from '@/api/types';
import { copyToDraft } from '@/offline/reconciliation';
import {
  createDepartment,
  enrolStudent,
  type Department,
  type StudentAccount,
} from '@tests/support/department';
import { buildDraft, TestDevice } from '@tests/support/TestDevice';
import { failWithNetworkError, respondWith } from '@tests/support/TestNetwork';

import { createRandom, type Random } from './random';

type Logbook = Awaited<ReturnType<TestDevice['openLogbook']>>;

interface Seat {
  device: TestDevice;
  student: StudentAccount;
  data: Logbook;
}

export class Simulation {
  readonly submittedIds = new Set<string>();
  /** The note that each device last wrote into each form, keyed by `deviceIndex formId`. */
  private readonly lastNotes = new Map<string, string>();
  private readonly decisions: { id: string; revision: number; action: string }[] = [];
  private readonly runs = new Set<Promise<void>>();
  private readonly seats: Seat[] = [];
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
    const seat = this.random.pick(this.seats);
    const value = this.random.next();
    if (value < 0.35) await this.startForm(seat);
    else if (value < 0.55) await this.editForm(seat);
    else if (value < 0.68) await this.synchronize(seat);
    // Later steps run while this request is in flight.
    else if (value < 0.76) void this.synchronize(seat);
    else if (value < 0.92) await this.reviewForm();
    else if (value < 0.96) await this.restart(seat, seat.student);
    else await this.restart(seat, this.random.pick(this.students), true);
  }

  /** Runs `crash` a few milliseconds after both devices have begun to upload. */
  async runDuringUploads(crash: () => Promise<void>) {
    for (const seat of this.seats) {
      for (let index = 0; index < 5; index++) await this.startForm(seat);
      void this.synchronize(seat);
    }
    await sleep(this.random.next() * 20);
    await crash();
  }

  /** Ends the faults, lets every device finish, and checks the invariants. */
  async verify() {
    this.isFaulty = false;
    await Promise.all(this.runs);
    const drafts: { notes: string; deviceIndex: number }[] = [];
    const serverCopies = new Map<string, Snapshot['submissions'][number]>();
    for (const student of this.students) {
      for (const seat of [...this.seats, ...this.seats]) await this.drain(seat, student);
      const { submissions } = await student.api.get<Snapshot>('/sync');
      const expected = new Map(submissions.map((submission) => [submission.id, submission]));
      expected.forEach((submission, id) => serverCopies.set(id, submission));
      for (const [deviceIndex, { data }] of this.seats.entries()) {
        const state = data.logbook.state.getState();
        assert.equal(serialize(state.serverCopies), serialize(expected), 'copies must converge');
        drafts.push({ deviceIndex, notes: serialize(state.localCopies) });
      }
    }
    assert.equal(
      [...serverCopies.keys()].sort().join(),
      [...this.submittedIds].sort().join(),
      'the server must hold each submitted form exactly once',
    );
    for (const { id, revision, action } of this.decisions) {
      const stored = serverCopies.get(id)!;
      const entries = stored.history.filter((entry) => entry.revision === revision);
      assert.equal(entries.at(-1)?.action, action, `the review of id=${id} must stand`);
      if (action === 'approved') assert.equal(stored.status, 'approved');
    }
    for (const [key, note] of this.lastNotes) {
      const [deviceIndex, id] = key.split(' ');
      const isDraft = drafts.some(
        (entry) => entry.deviceIndex === Number(deviceIndex) && entry.notes.includes(note),
      );
      assert.ok(isDraft || this.acknowledgedNotes.has(note), `the answer in id=${id} must survive`);
    }
    for (const [id, stored] of serverCopies) {
      const acknowledgement = this.acknowledgedNotes.get(String(stored.values.note));
      assert.equal(
        acknowledgement,
        `${id} ${stored.revision}`,
        'a revision must be stored as sent',
      );
    }
    for (const acknowledgement of this.acknowledgedNotes.values()) {
      const [id, revision] = acknowledgement.split(' ');
      const isStored = serverCopies
        .get(id!)
        ?.history.some((entry) => entry.revision === Number(revision));
      assert.ok(isStored, `acknowledged revision=${revision} of id=${id} must be stored`);
    }
    return { formCount: serverCopies.size, reviewCount: this.decisions.length };
  }

  /** The `id revision` under which the server accepted each note, whether or not the device heard. */
  private readonly acknowledgedNotes = new Map<string, string>();

  private recordAcknowledgements(
    requestBody: unknown,
    response: { status: number; data: unknown },
    url = '',
  ) {
    if (response.status !== 200 || !url.startsWith('/submissions/')) return;
    const sent = JSON.parse(String(requestBody));
    const received = JSON.parse(String(response.data));
    const uploads = sent.items ?? [{ ...sent, id: received.id }];
    for (const [index, upload] of uploads.entries()) {
      if (received.items?.[index].error) continue;
      this.acknowledgedNotes.set(upload.values.note, `${upload.id} ${upload.revision}`);
    }
  }

  private async addDevice() {
    const device = await TestDevice.create();
    device.network.interceptor = async (request, forward) => {
      device.network.requests.length = 0;
      const fault = this.isFaulty ? this.random.next() : 1;
      if (fault < 0.12) return failWithNetworkError();
      if (fault < 0.17) return respondWith(request, 200, '<html>Log in</html>');
      const response = await forward();
      this.recordAcknowledgements(request.data, response, request.url);
      return fault < 0.35 ? failWithNetworkError() : response;
    };
    const student = this.department.student;
    this.seats.push({ device, student, data: await device.openLogbook(student) });
  }

  private synchronize({ data }: Seat) {
    const run = data.syncEngine.synchronize().finally(() => this.runs.delete(run));
    this.runs.add(run);
    return run;
  }

  private startForm(seat: Seat) {
    return this.writeForm(seat, buildDraft({ ...this.department, student: seat.student }));
  }

  private async writeForm(seat: Seat, draft: ReturnType<typeof buildDraft>) {
    const { logbook, getForm } = seat.data;
    const note = randomUUID().replace(/\d/g, (digit) => 'ghijklmnop'[Number(digit)]!);
    const edited = { ...draft, values: { ...draft.values, note } };
    await (this.random.next() < 0.75 ? logbook.queueDraft(edited) : logbook.saveDraft(edited));
    const stored = getForm(draft.id);
    if (stored?.values.note !== note) return;
    this.lastNotes.set(`${this.seats.indexOf(seat)} ${draft.id}`, note);
    if (stored.status !== 'draft') this.submittedIds.add(draft.id);
  }

  private async editForm(seat: Seat) {
    const { localCopies, serverCopies } = seat.data.logbook.state.getState();
    const drafts = [...localCopies.values()].filter(({ status }) => status === 'draft');
    const rejected = [...serverCopies.values()]
      .filter(({ id, status }) => status === 'rejected' && !localCopies.has(id))
      .map((serverCopy) => copyToDraft(serverCopy, this.department.template));
    const candidates = rejected.length > 0 && this.random.next() < 0.6 ? rejected : drafts;
    if (candidates.length > 0) await this.writeForm(seat, this.random.pick(candidates));
  }

  private async reviewForm() {
    const { consultant, approve, reject } = this.department;
    try {
      const query = { status: 'pending', limit: 500 };
      const { items } = await consultant.api.get<Page<SubmissionSummary>>('/submissions', query);
      if (items.length === 0) return;
      const target = this.random.pick(items);
      const { status } = await (this.random.next() < 0.5 ? approve(target) : reject(target));
      this.decisions.push({ id: target.id, revision: target.revision, action: status });
    } catch (error) {
      const { status } = toApiError(error);
      if (status !== null && status !== 503) throw error;
    }
  }

  /** Abandons whatever is in flight. A deliberate sign-out also clears the cache. */
  private async restart(seat: Seat, student: StudentAccount, isSignOut = false) {
    const { syncEngine, logbook } = seat.data;
    syncEngine.stop();
    // An empty write waits for the transaction in progress, as the end of a process would.
    await (isSignOut ? logbook.clearCache() : logbook.applyUploadOutcomes([]));
    seat.student = student;
    seat.data = await seat.device.openLogbook(student);
  }

  private async drain(seat: Seat, student: StudentAccount) {
    await this.restart(seat, student);
    for (let attempt = 0; attempt < 100; attempt++) {
      await this.synchronize(seat);
      if (!seat.data.syncEngine.status.getState().error) break;
      await sleep(300);
    }
    assert.equal(seat.data.logbook.listQueued().length, 0, 'the queue must drain');
  }
}

function serialize(documentById: ReadonlyMap<string, object>) {
  return JSON.stringify([...documentById].sort(([a], [b]) => a.localeCompare(b)));
}
