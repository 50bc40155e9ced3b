export { ReviewQueueScreen } from './ReviewQueueScreen';
export { SubmissionListScreen } from './SubmissionListScreen';
export { SubmissionReviewScreen } from './SubmissionReviewScreen';
