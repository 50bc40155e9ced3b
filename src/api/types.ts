import type { components, operations } from './generated/schema';

/** The server's schemas, generated from its OpenAPI document by `npm run generate:api`. */
export type Schemas = components['schemas'];

export type QueryParameters<Name extends keyof operations> = NonNullable<
  operations[Name]['parameters']['query']
>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export type Profile = Schemas['ProfileResponse'];
export type Role = Profile['role'];
export type Language = Profile['language'];
export type Enrollment = Schemas['EnrollmentResponse'];
export type Internship = Schemas['InternshipResponse'];
export type GoalProgress = Schemas['GoalProgressResponse'];
export type GoalRule = Schemas['GoalRuleDefinition'];
export type Template = Schemas['TemplateResponse'];
export type FieldDefinition = Schemas['FieldDefinition'];
export type Snapshot = Schemas['Snapshot'];
export type Submission = Schemas['SubmissionResponse'];
export type SubmissionSummary = Schemas['SubmissionSummary'];
export type SubmissionDetail = Schemas['SubmissionDetail'];
export type SubmissionUpload = Schemas['SubmissionUpload'];
export type BatchResult = Schemas['BatchResult'];
export type HistoryEntry = Schemas['HistoryEntry'];
export type Answers = Submission['values'];

/** `draft` and `queued` exist only on the device. */
export type FormStatus = 'draft' | 'queued' | Submission['status'];
