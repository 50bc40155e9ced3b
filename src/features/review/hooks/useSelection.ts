import { useState } from 'react';

import type { SubmissionSummary } from '@/api/types';

import { MAX_SELECTION_SIZE } from '../queue';

export interface Selection {
  isActive: boolean;
  items: SubmissionSummary[];
  isFull: boolean;
  start: () => void;
  stop: () => void;
  toggle: (item: SubmissionSummary) => void;
  toggleAll: () => void;
}

/** A revision is selected, not a submission: a resubmitted form leaves the selection. */
export function useSelection(candidates: SubmissionSummary[]): Selection {
  const [selected, setSelected] = useState<SubmissionSummary[] | null>(null);
  const revisionById = new Map(selected?.map(({ id, revision }) => [id, revision]));
  const items = candidates.filter(({ id, revision }) => revisionById.get(id) === revision);
  const isFull = items.length >= Math.min(candidates.length, MAX_SELECTION_SIZE);
  return {
    isActive: selected !== null,
    items,
    isFull,
    start: () => setSelected([]),
    stop: () => setSelected(null),
    toggle(item) {
      if (items.includes(item)) setSelected(items.filter((other) => other !== item));
      else if (!isFull) setSelected([...items, item]);
    },
    toggleAll: () => setSelected(isFull ? [] : candidates.slice(0, MAX_SELECTION_SIZE)),
  };
}
