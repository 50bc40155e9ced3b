import type { Account } from '@tests/support/department';

import { press } from '../support/actions';
import { findSubmissionId } from './student';
import type { Scene } from './types';

async function getPendingSubmissionPath(account: Account) {
  return `submissions/${await findSubmissionId(account, 'pending')}`;
}

export const scenes: Scene[] = [
  { name: 'review-queue', role: 'consultant', path: 'review', hasStates: true },
  { name: 'review-form', role: 'consultant', path: getPendingSubmissionPath },
  {
    name: 'review-reject',
    role: 'consultant',
    path: getPendingSubmissionPath,
    prepare: ({ page, text }) => press(page, text.review.reject.open),
  },
];
