import { createStore } from 'zustand/vanilla';

import type { Api } from '@/api/Api';
import { ApiError, toApiError } from '@/api/ApiError';
import { approveSubmissions, reviewSubmission } from '@/api/submissions';
import type { SubmissionSummary } from '@/api/types';

export interface Decision {
  /** The submission as the reviewer saw it. */
  submission: SubmissionSummary;
  /** Null for an approval. */
  rejectionReason: string | null;
  /** Null while the request is in flight, and after it has succeeded. */
  error: ApiError | null;
}

export type DecisionById = ReadonlyMap<string, Decision>;

/** Whether `submission` is a cached copy from before a decision that has not failed. */
export function isDecided(decisions: DecisionById, submission: SubmissionSummary): boolean {
  const decision = decisions.get(submission.id);
  return (
    decision?.error === null &&
    decision.submission.revision === submission.revision &&
    // A reverted approval has the same revision and a later `reviewed_at`.
    decision.submission.reviewed_at === submission.reviewed_at
  );
}

/** The latest decision on each submission. Screens treat it as made before the server answers. */
export class DecisionLog {
  readonly state = createStore<DecisionById>(() => new Map());

  constructor(private readonly api: Api) {}

  /** Resolves to the outcome for each submission, and never rejects. */
  async send(
    submissions: SubmissionSummary[],
    rejectionReason: string | null,
  ): Promise<Decision[]> {
    const decisions = submissions.map((submission) => ({
      submission,
      rejectionReason,
      error: null,
    }));
    this.record(decisions);
    const errors = await this.request(submissions, rejectionReason).catch((error: unknown) =>
      submissions.map(() => toApiError(error)),
    );
    const outcomes = decisions.map((decision, index) => ({
      ...decision,
      error: errors[index] ?? null,
    }));
    this.record(outcomes);
    return outcomes;
  }

  dismissFailures(): void {
    this.state.setState((state) => new Map([...state].filter(([, { error }]) => !error)), true);
  }

  private async request(
    submissions: SubmissionSummary[],
    reason: string | null,
  ): Promise<(ApiError | null)[]> {
    if (reason === null) {
      const results = await approveSubmissions(this.api, submissions);
      return results.map(
        ({ error, status_code }) => error && new ApiError(error.code, status_code),
      );
    }
    return Promise.all(
      submissions.map(({ id, revision }) =>
        reviewSubmission(this.api, id, { decision: 'reject', revision, reason }).then(
          () => null,
          toApiError,
        ),
      ),
    );
  }

  private record(decisions: Decision[]): void {
    const entries = decisions.map((decision) => [decision.submission.id, decision] as const);
    this.state.setState((state) => new Map([...state, ...entries]), true);
  }
}
