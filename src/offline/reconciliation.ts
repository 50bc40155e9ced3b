/** The rules that merge what the server says into the device's state. They perform no I/O. */
import type { Snapshot, Submission, Template } from '@/api/types';

import type { Catalog, LocalSubmission, LogbookChanges, LogbookState, UploadNotice } from './types';

export interface UploadOutcome {
  id: string;
  serverCopy: Submission | null;
  /** Null when the server has stored the upload. */
  refusal: UploadNotice | null;
}

export function findTemplate(catalog: Catalog, submission: Submission): Template | undefined {
  return catalog.templates.find(
    ({ id, version }) => id === submission.template_id && version === submission.template_version,
  );
}

/** A form can be sent when the server has no copy of it, or has rejected that copy. */
export function acceptsNewRevision(serverCopy: Submission | undefined): boolean {
  return serverCopy === undefined || serverCopy.status === 'rejected';
}

export function removeRedactedAnswers(
  localCopy: LocalSubmission,
  serverCopy: Submission | null | undefined,
): LocalSubmission {
  const redactedKeys = serverCopy?.redacted_keys ?? [];
  if (!redactedKeys.some((key) => key in localCopy.values)) return localCopy;
  const entries = Object.entries(localCopy.values).filter(([key]) => !redactedKeys.includes(key));
  return { ...localCopy, values: Object.fromEntries(entries) };
}

export function copyToDraft(serverCopy: Submission, template: Template): LocalSubmission {
  return {
    id: serverCopy.id,
    status: 'draft',
    enrollmentId: serverCopy.enrollment_id,
    template,
    revision: serverCopy.revision,
    startedOn: serverCopy.started_on,
    values: serverCopy.values,
    notice: null,
    updatedAt: serverCopy.submitted_at,
  };
}

export function mergeUploadOutcomes(
  state: LogbookState,
  outcomes: UploadOutcome[],
): LogbookChanges {
  const serverCopies = new Map<string, Submission>();
  const localCopies = new Map<string, LocalSubmission | null>();
  for (const { id, serverCopy, refusal } of outcomes) {
    const localCopy = state.localCopies.get(id);
    if (localCopy?.status !== 'queued') continue;
    if (serverCopy) serverCopies.set(id, serverCopy);
    const draft: LocalSubmission = { ...localCopy, status: 'draft', notice: refusal };
    localCopies.set(id, refusal ? removeRedactedAnswers(draft, serverCopy) : null);
  }
  // The cache now differs from the snapshot that the ETag names. A server that is restored to
  // exactly that snapshot would otherwise answer 304, and the missing forms would go unnoticed.
  const catalog = state.catalog?.etag ? { ...state.catalog, etag: null } : undefined;
  return { catalog, serverCopies, localCopies };
}

export function mergeSnapshot(
  state: LogbookState,
  { submissions, ...body }: Snapshot,
  etag: string,
): LogbookChanges {
  const serverCopies = new Map<string, Submission | null>();
  const localCopies = new Map<string, LocalSubmission>();
  const downloadedById = new Map(submissions.map((submission) => [submission.id, submission]));
  const retainedIds = new Set<string>();

  // The server never deletes a revision, so a missing one means that a backup was restored.
  for (const cached of state.serverCopies.values()) {
    const downloaded = downloadedById.get(cached.id);
    if ((downloaded?.revision ?? 0) >= cached.revision) continue;
    const template =
      findTemplate(body, cached) ?? (state.catalog && findTemplate(state.catalog.body, cached));
    if (!template || state.localCopies.has(cached.id)) {
      // It cannot be queued yet, so the cached copy stays until a later download.
      retainedIds.add(cached.id);
    } else {
      localCopies.set(cached.id, { ...copyToDraft(cached, template), status: 'queued' });
      serverCopies.set(cached.id, null);
    }
  }

  for (const downloaded of submissions.filter(({ id }) => !retainedIds.has(id))) {
    if (JSON.stringify(downloaded) !== JSON.stringify(state.serverCopies.get(downloaded.id))) {
      serverCopies.set(downloaded.id, downloaded);
    }
    const localCopy = localCopies.get(downloaded.id) ?? state.localCopies.get(downloaded.id);
    if (localCopy && downloaded.redacted_keys.length > 0) {
      localCopies.set(localCopy.id, removeRedactedAnswers(localCopy, downloaded));
    }
  }
  return { catalog: { body, etag: retainedIds.size > 0 ? null : etag }, serverCopies, localCopies };
}
