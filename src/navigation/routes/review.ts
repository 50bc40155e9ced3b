import { usePendingCount } from '@/features/review/hooks/useQueueSummary';
import type { QueueFilters } from '@/features/review/queue';

import type { RouteDefinition, TabDefinition } from '../types';
import { loadStaffScreen } from './loadStaffScreen';

declare module '../types' {
  interface TabParams {
    Review: undefined;
  }
  interface StackParams {
    ReviewQueue: Pick<QueueFilters, 'filter' | 'consultantId'> | undefined;
    SubmissionList: { studentId?: string } | undefined;
    /** With `source`, a decision opens the next submission that the filters select. */
    SubmissionReview: { submissionId: string; source?: 'queue' } & QueueFilters;
  }
}

const ReviewQueueScreen = loadStaffScreen('ReviewQueueScreen');

export const tabs: TabDefinition[] = [
  {
    name: 'Review',
    path: 'review',
    roles: ['consultant'],
    component: ReviewQueueScreen,
    labelKey: 'review.title',
    icon: 'file-tray-full-outline',
    activeIcon: 'file-tray-full',
    sortIndex: 1,
    useBadgeCount: usePendingCount,
  },
];

export const routes: RouteDefinition[] = [
  { name: 'ReviewQueue', path: 'review', roles: ['head'], component: ReviewQueueScreen },
  {
    name: 'SubmissionList',
    path: 'submissions',
    roles: ['consultant', 'head'],
    component: loadStaffScreen('SubmissionListScreen'),
  },
  {
    name: 'SubmissionReview',
    path: 'submissions/:submissionId',
    roles: ['consultant', 'head'],
    component: loadStaffScreen('SubmissionReviewScreen'),
  },
];
