import { createStore } from 'zustand/vanilla';

import type { Api } from '@/api/Api';
import { ApiError, toApiError } from '@/api/ApiError';
import { approveSubmissions, reviewSubmission } from '@/api/submissions';
import type { SubmissionSummary } from '@/api/types';

import { KeyedStorage } from './KeyedStorage';
import type { ReasonDrafts } from './ReasonDrafts';

/** What a decision keeps of its submission. It is stored on the device, so it has no answers. */
export type DecisionTarget = Pick<
  SubmissionSummary,
  'id' | 'revision' | 'reviewed_at' | 'student_name' | 'title'
>;

export interface Decision {
  /** The submission as the reviewer saw it. */
  submission: DecisionTarget;
  /** Null for an approval. */
  rejectionReason: string | null;
  isSending: boolean;
  /** Null while `isSending`, and after success. */
  error: ApiError | null;
}

export type DecisionById = ReadonlyMap<string, Decision>;

interface StoredDecision extends Pick<Decision, 'submission' | 'rejectionReason'> {
  error: Pick<ApiError, 'code' | 'status'>;
}

/** The error of a decision whose request was in flight when the app closed. */
const INTERRUPTION = { code: 'decision_interrupted', status: null };

/** Whether `submission` is a cached copy from before a decision that has not failed. */
export function isDecided(decisions: DecisionById, submission: DecisionTarget): boolean {
  const decision = decisions.get(submission.id);
  return (
    decision?.error === null &&
    decision.submission.revision === submission.revision &&
    // A reverted approval has the same revision and a later `reviewed_at`.
    decision.submission.reviewed_at === submission.reviewed_at
  );
}

export function listFailures(decisions: DecisionById): Decision[] {
  return [...decisions.values()].filter(({ error }) => error);
}

/**
 * The latest decision on each submission. Screens treat it as made before the server answers, so it
 * stays on the device until the server confirms it or the user discards it.
 */
export class DecisionLog {
  readonly decisions = createStore<DecisionById>(() => new Map());
  private readonly decisionStorage: KeyedStorage<StoredDecision>;

  constructor(
    private readonly api: Api,
    userId: string,
    readonly reasonDrafts: ReasonDrafts,
  ) {
    this.decisionStorage = new KeyedStorage(`pinard.decision.${userId}.`);
  }

  /** Loads what an earlier start of the app left unconfirmed. Nothing is sent again by itself. */
  async restore(): Promise<void> {
    const failures = (await this.decisionStorage.readEntries()).map(
      ([id, { error, ...decision }]) =>
        [
          id,
          { ...decision, isSending: false, error: new ApiError(error.code, error.status) },
        ] as const,
    );
    this.decisions.setState((current) => new Map([...failures, ...current]), true);
  }

  /** Resolves to the outcome for each submission, and never rejects. */
  async sendDecisions(
    submissions: DecisionTarget[],
    rejectionReason: string | null,
  ): Promise<Decision[]> {
    const decisions = submissions.map(({ id, revision, reviewed_at, student_name, title }) => ({
      submission: { id, revision, reviewed_at, student_name, title },
      rejectionReason,
      isSending: true,
      error: null,
    }));
    this.recordDecisions(decisions);
    const errors = await this.requestDecisions(submissions, rejectionReason).catch(
      (error: unknown) => submissions.map(() => toApiError(error)),
    );
    const outcomes = decisions.map((decision, index) => ({
      ...decision,
      isSending: false,
      error: errors[index] ?? null,
    }));
    this.recordDecisions(outcomes);
    return outcomes;
  }

  countUnconfirmed(): number {
    const decisions = [...this.decisions.getState().values()];
    return decisions.filter(({ isSending, error }) => isSending || error).length;
  }

  discardFailures(failures: Decision[]): void {
    const decisions = new Map(this.decisions.getState());
    for (const { submission } of failures) {
      decisions.delete(submission.id);
      this.deleteStoredData(submission);
    }
    this.decisions.setState(decisions, true);
  }

  private async requestDecisions(
    submissions: DecisionTarget[],
    reason: string | null,
  ): Promise<(ApiError | null)[]> {
    if (reason === null) {
      const results = await approveSubmissions(this.api, submissions);
      return results.map(
        ({ error, status_code }) => error && new ApiError(error.code, status_code),
      );
    }
    return Promise.all(
      submissions.map(({ id, revision, reviewed_at }) =>
        reviewSubmission(this.api, id, { decision: 'reject', revision, reviewed_at, reason }).then(
          () => null,
          toApiError,
        ),
      ),
    );
  }

  private recordDecisions(decisions: Decision[]): void {
    for (const { submission, rejectionReason, isSending, error } of decisions) {
      if (isSending || error) {
        const { code, status } = error ?? INTERRUPTION;
        const stored = { submission, rejectionReason, error: { code, status } };
        this.decisionStorage.writeEntry(submission.id, stored);
      } else {
        this.deleteStoredData(submission);
      }
    }
    const entries = decisions.map((decision) => [decision.submission.id, decision] as const);
    this.decisions.setState((current) => new Map([...current, ...entries]), true);
  }

  private deleteStoredData(submission: DecisionTarget): void {
    this.decisionStorage.writeEntry(submission.id, null);
    this.reasonDrafts.saveReason(submission, '');
  }
}
