import type { Page, SubmissionSummary } from '@/api/types';
import type { Account } from '@tests/support/department';

import { press } from '../support/actions';
import type { Scene } from './types';

function findPath(query: object, suffix = '') {
  return async ({ api }: Account) => {
    const { items } = await api.get<Page<SubmissionSummary>>('/submissions', {
      ...query,
      limit: 1,
    });
    return `submissions/${items[0]?.id}${suffix}`;
  };
}

const findQueuedPath = findPath({ status: 'pending' }, '?source=queue');
const findApprovedPath = findPath({ status: 'approved' });

export const scenes: Scene[] = [
  { name: 'review-queue', role: 'consultant', path: 'review', hasStates: true },
  { name: 'review-queue-head', role: 'head', path: 'review?filter=unassigned' },
  {
    name: 'review-filter',
    role: 'head',
    path: 'review',
    prepare: ({ page, text }) => press(page, text.review.filters.title),
  },
  {
    name: 'review-selection',
    role: 'consultant',
    path: 'review',
    async prepare({ page, text }) {
      await press(page, text.review.selection.start);
      await press(page, text.review.selection.all);
    },
  },
  { name: 'review-form', role: 'consultant', path: findQueuedPath },
  {
    name: 'review-resubmitted',
    role: 'head',
    path: findPath({ status: 'pending', filter: 'resubmitted' }, '?source=queue'),
  },
  {
    name: 'review-reject',
    role: 'consultant',
    path: findQueuedPath,
    prepare: ({ page, text }) => press(page, text.review.reject.open),
  },
  {
    name: 'review-failure',
    role: 'consultant',
    path: findQueuedPath,
    async prepare({ page, text }) {
      await page.route('**/reviews/batch', (route) => route.abort());
      await press(page, text.review.approveAndNext);
      await press(page, text.review.failures.details);
    },
  },
  { name: 'review-all-forms', role: 'head', path: 'submissions', hasStates: true },
  {
    name: 'review-revert',
    role: 'head',
    path: findApprovedPath,
    prepare: ({ page, text }) => press(page, text.review.revert.open),
  },
];
