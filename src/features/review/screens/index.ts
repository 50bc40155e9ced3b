export { ReviewQueueScreen } from './ReviewQueueScreen';
export { SubmissionReviewScreen } from './SubmissionReviewScreen';
