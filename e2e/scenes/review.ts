import { randomUUID } from 'node:crypto';

import type { Page, SubmissionSummary } from '@/api/types';
import type { Account } from '@tests/support/department';

import { expectText, press } from '../support/actions';
import type { Scene, SceneContext } from './types';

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

async function selectAllForms({ page, text }: SceneContext) {
  await press(page, text.review.selection.start);
  await press(page, text.review.selection.all);
}

async function approveWithoutNetwork({ page, text }: SceneContext) {
  await page.route('**/reviews/batch', (route) => route.abort());
  await press(page, text.review.approveAndNext);
  await expectText(page, text.review.failures.details);
}

export const scenes: Scene[] = [
  { name: 'review-queue', role: 'consultant', path: 'review', hasStates: true },
  { name: 'review-queue-head', role: 'head', path: 'review?filter=unassigned' },
  {
    name: 'review-queue-filtered',
    role: 'head',
    path: 'dashboard',
    prepare: ({ page }) => press(page, /Ayşe Arslan/),
  },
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
    prepare: selectAllForms,
  },
  {
    name: 'review-confirmation',
    role: 'consultant',
    path: 'review',
    async prepare(context) {
      await selectAllForms(context);
      await press(context.page, new RegExp(`^${context.text.review.approve} \\(`));
    },
  },
  {
    name: 'review-no-match',
    role: 'consultant',
    path: 'review',
    async prepare({ page, text }) {
      await page.getByRole('searchbox').fill('Zzz');
      await expectText(page, text.review.noMatch);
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
    name: 'review-snackbar',
    role: 'consultant',
    path: findQueuedPath,
    prepare: approveWithoutNetwork,
  },
  {
    name: 'review-failure',
    role: 'consultant',
    path: findQueuedPath,
    async prepare(context) {
      await approveWithoutNetwork(context);
      await press(context.page, context.text.review.failures.details);
    },
  },
  {
    name: 'review-reassigned',
    role: 'consultant',
    path: `submissions/${randomUUID()}?source=queue`,
  },
  { name: 'review-all-forms', role: 'head', path: 'submissions', hasStates: true },
  {
    name: 'review-revert',
    role: 'head',
    path: findApprovedPath,
    prepare: ({ page, text }) => press(page, text.review.revert.open),
  },
];
