import type { Api } from '@/api/Api';
import { ApiError, toApiError } from '@/api/ApiError';
import { uploadSubmission, uploadSubmissionBatch } from '@/api/sync';
import type { BatchResult, Submission, SubmissionUpload } from '@/api/types';

import type { LogbookStore } from './LogbookStore';
import type { UploadOutcome } from './reconciliation';
import type { LocalSubmission, UploadNotice } from './types';
import { isOutage, requireActive, SingleItemSender, type UploadQueue } from './uploadQueue';

const MAX_BATCH_SIZE = 100;

function toUpload(localCopy: LocalSubmission): SubmissionUpload {
  return {
    id: localCopy.id,
    enrollment_id: localCopy.enrollmentId,
    template_id: localCopy.template.id,
    template_version: localCopy.template.version,
    revision: localCopy.revision,
    started_on: localCopy.startedOn,
    values: localCopy.values,
  };
}

function toNotice({ code, fieldErrors }: ApiError): UploadNotice {
  return { code, fieldErrors };
}

function toOutcome({ id, submission, error, status_code }: BatchResult): UploadOutcome {
  const refusal = error && toNotice(new ApiError(error.code, status_code, error.details));
  return { id, serverCopy: submission, refusal };
}

export class SubmissionQueue implements UploadQueue {
  private readonly singleItemSender = new SingleItemSender();

  constructor(
    private readonly api: Api,
    private readonly store: LogbookStore,
  ) {}

  async upload(signal: AbortSignal): Promise<void> {
    const uploads = this.store.listQueued().map(toUpload);
    const remaining = uploads.length > 1 ? await this.sendBatches(uploads, signal) : uploads;
    await this.singleItemSender.sendEach(remaining, signal, (item) => this.sendOne(item, signal));
  }

  /** Returns the uploads that no batch has settled. */
  private async sendBatches(
    uploads: SubmissionUpload[],
    signal: AbortSignal,
  ): Promise<SubmissionUpload[]> {
    const settledIds = new Set<string>();
    for (let start = 0; start < uploads.length; start += MAX_BATCH_SIZE) {
      const batch = uploads.slice(start, start + MAX_BATCH_SIZE);
      const results = await uploadSubmissionBatch(this.api, batch).catch(toApiError);
      requireActive(signal);
      if (results instanceof ApiError) {
        if (isOutage(results)) break;
        continue;
      }
      await this.store.applyUploadOutcomes(results.map(toOutcome));
      results.forEach(({ id }) => settledIds.add(id));
    }
    return uploads.filter(({ id }) => !settledIds.has(id));
  }

  private async sendOne(upload: SubmissionUpload, signal: AbortSignal): Promise<void> {
    const { id } = upload;
    const result = await uploadSubmission(this.api, upload).catch(toApiError);
    requireActive(signal);
    if (!(result instanceof ApiError)) {
      if (result.id !== id) throw new ApiError('unexpected_response');
      await this.store.applyUploadOutcomes([{ id, serverCopy: result, refusal: null }]);
    } else if (result.isRefusal) {
      const serverCopy = (result.details.submission as Submission | undefined) ?? null;
      await this.store.applyUploadOutcomes([{ id, serverCopy, refusal: toNotice(result) }]);
    } else {
      if (!isOutage(result)) await this.store.setQueuedNotice(id, toNotice(result));
      throw result;
    }
  }
}
