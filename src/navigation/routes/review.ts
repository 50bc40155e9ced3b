import { loadScreen } from '../loadScreen';
import type { RouteDefinition, TabDefinition } from '../types';

declare module '../types' {
  interface TabParams {
    Review: undefined;
  }
  interface StackParams {
    ReviewQueue: { filter?: 'overdue' | 'unassigned'; consultantId?: string } | undefined;
    SubmissionList: { studentId?: string } | undefined;
    SubmissionReview: { submissionId: string };
  }
}

const importScreens = (): Promise<typeof import('@/features/review/screens')> =>
  import('@/features/review/screens');

export const tabs: TabDefinition[] = [
  {
    name: 'Review',
    path: 'review',
    roles: ['consultant', 'head'],
    component: loadScreen(importScreens, 'ReviewQueueScreen'),
    labelKey: 'review.title',
    icon: 'file-tray-full-outline',
    activeIcon: 'file-tray-full',
    sortIndex: 1,
  },
];

export const routes: RouteDefinition[] = [
  {
    name: 'SubmissionReview',
    path: 'submissions/:submissionId',
    roles: ['consultant', 'head'],
    component: loadScreen(importScreens, 'SubmissionReviewScreen'),
  },
];
