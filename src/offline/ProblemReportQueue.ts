import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/api/Api';
import { ApiError, toApiError } from '@/api/ApiError';
import { uploadProblemReport } from '@/api/problemReports';
import type { Schemas } from '@/api/types';
import { sendAsJpegPart } from '@/platform/jpegPart';

import type { Database } from './Database';
import { readDocuments, writeDocuments } from './documentRepository';
import { requireActive, SingleItemSender, type UploadQueue } from './uploadQueue';

const TABLE = 'local_problem_reports';

export interface LocalProblemReport {
  id: string;
  /**
   * A `draft` is a report that the server has refused. An `open` one has been delivered, and
   * stays in memory only, so that it is listed until the snapshot has it.
   */
  status: 'draft' | 'queued' | 'open';
  category: Schemas['ProblemReportResponse']['category'];
  text: string;
  /** A JPEG. It is stored in SQLite, since the system may clear the picker's file. */
  screenshotBase64: string | null;
  createdAt: string;
  refusal?: Pick<ApiError, 'code' | 'details'>;
}

type ReportById = ReadonlyMap<string, LocalProblemReport>;

/** One student's unsent problem reports. `state` changes only after SQLite has committed. */
export class ProblemReportQueue implements UploadQueue {
  private readonly singleItemSender = new SingleItemSender();

  private constructor(
    private readonly database: Database,
    private readonly userId: string,
    private readonly api: Api,
    readonly state: StoreApi<{ reports: ReportById }>,
  ) {}

  static async open(database: Database, userId: string, api: Api): Promise<ProblemReportQueue> {
    const reports: ReportById = await database.runExclusively((connection) =>
      readDocuments<LocalProblemReport>(connection, TABLE, userId),
    );
    const state = createStore(() => ({ reports }));
    return new ProblemReportQueue(database, userId, api, state);
  }

  listByStatus(...statuses: LocalProblemReport['status'][]): LocalProblemReport[] {
    const reports = [...this.state.getState().reports.values()];
    return reports.filter(({ status }) => statuses.includes(status));
  }

  enqueue(report: Omit<LocalProblemReport, 'status' | 'refusal'>): Promise<void> {
    return this.commit(report.id, { ...report, status: 'queued' });
  }

  deleteDraft(id: string): Promise<void> {
    return this.commit(id, null);
  }

  upload(signal: AbortSignal): Promise<void> {
    return this.singleItemSender.sendEach(this.listByStatus('queued'), signal, (report) =>
      this.sendOne(report, signal),
    );
  }

  private async sendOne(report: LocalProblemReport, signal: AbortSignal): Promise<void> {
    const { id, screenshotBase64 } = report;
    const request = screenshotBase64
      ? sendAsJpegPart(screenshotBase64, (part) => uploadProblemReport(this.api, report, part))
      : uploadProblemReport(this.api, report);
    const result = await request.catch(toApiError);
    requireActive(signal);
    if (!(result instanceof ApiError)) {
      if (result.id !== id) throw new ApiError('unexpected_response');
      await this.commit(id, { ...report, status: 'open', screenshotBase64: null });
    } else if (result.isRefusal) {
      const refusal = { code: result.code, details: result.details };
      await this.commit(id, { ...report, status: 'draft', refusal });
    } else {
      throw result;
    }
  }

  private commit(id: string, report: LocalProblemReport | null): Promise<void> {
    return this.database.runExclusively(async (connection) => {
      const storedReport = report?.status === 'open' ? null : report;
      await writeDocuments(connection, TABLE, this.userId, new Map([[id, storedReport]]));
      const reports = new Map(this.state.getState().reports);
      if (report) reports.set(id, report);
      else reports.delete(id);
      this.state.setState({ reports });
    });
  }
}
