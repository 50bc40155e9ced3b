import assert from 'node:assert/strict';
import type { AxiosResponse } from 'axios';

import type { Submission } from '@/api/types';
import type { Request } from '@tests/support/TestNetwork';

interface Revision {
  id: string;
  revision: number;
}

/** What happened in a simulation. Every edit writes a unique note, which identifies it. */
export class ActivityLog {
  readonly submittedIds = new Set<string>();
  /** The note that each device last wrote into each form. */
  readonly lastNotes = new Map<string, string>();
  readonly decisions: (Revision & { action: string })[] = [];
  /** What the server accepted, whether or not the response reached the device. */
  private readonly revisionByNote = new Map<unknown, Revision>();

  recordUploadResponse(request: Request, response: AxiosResponse<string>) {
    if (response.status !== 200) return;
    const [sent, received] = [JSON.parse(request.data), JSON.parse(response.data)];
    const uploads = sent.items ?? [{ ...sent, id: received.id }];
    for (const [index, { id, revision, values }] of uploads.entries()) {
      if (!received.items?.[index].error) this.revisionByNote.set(values.note, { id, revision });
    }
  }

  verify(serverCopies: Map<string, Submission>, draftNotes: Set<unknown>) {
    const listActions = ({ id, revision }: Revision) =>
      (serverCopies.get(id)?.history ?? [])
        .filter((entry) => entry.revision === revision)
        .map(({ action }) => action);

    assert.equal(
      [...serverCopies.keys()].sort().join(),
      [...this.submittedIds].sort().join(),
      'the server must hold each submitted form exactly once',
    );
    for (const note of this.lastNotes.values()) {
      assert.ok(draftNotes.has(note) || this.revisionByNote.has(note), `note=${note} is lost`);
    }
    for (const accepted of this.revisionByNote.values()) {
      assert.ok(
        listActions(accepted).length > 0,
        `an accepted revision of id=${accepted.id} is lost`,
      );
    }
    for (const { id, revision, values } of serverCopies.values()) {
      assert.deepEqual(this.revisionByNote.get(values.note), { id, revision });
    }
    for (const decision of this.decisions) {
      const isCurrent = serverCopies.get(decision.id)?.revision === decision.revision;
      assert.equal(listActions(decision).at(-1), decision.action, `review of id=${decision.id}`);
      assert.ok(isCurrent || decision.action === 'rejected', `approval of id=${decision.id}`);
      if (isCurrent) assert.equal(serverCopies.get(decision.id)?.status, decision.action);
    }
  }
}
