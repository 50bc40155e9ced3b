import type { Answers, Snapshot, Submission, Template } from '@/api/types';

/** Why the server did not accept an upload. */
export interface UploadNotice {
  code: string;
  fieldErrors: Record<string, string>;
}

/** Work that the server does not have yet. */
export interface LocalSubmission {
  id: string;
  status: 'draft' | 'queued';
  enrollmentId: string;
  /** A copy, so that unsent work stays readable when the cached server data is gone. */
  template: Template;
  revision: number;
  startedOn: string;
  /** In a draft, a number may still be the typed text. */
  values: Answers;
  notice: UploadNotice | null;
  updatedAt: string;
}

export type Catalog = Omit<Snapshot, 'submissions'>;

export interface CachedCatalog {
  etag: string | null;
  body: Catalog;
}

/** One student's rows of the device database. A form may have both a server and a local copy. */
export interface LogbookState {
  /** Null until the first download. */
  catalog: CachedCatalog | null;
  serverCopies: ReadonlyMap<string, Submission>;
  localCopies: ReadonlyMap<string, LocalSubmission>;
}

/** What one transaction writes. A null entry deletes the row. */
export interface LogbookChanges {
  catalog?: CachedCatalog | null;
  serverCopies?: Map<string, Submission | null>;
  localCopies?: Map<string, LocalSubmission | null>;
}
