import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useStoreWhileFocused } from '@/hooks/useStoreWhileFocused';
import { findForm, listForms, type StudentForm } from '@/offline/forms';
import { listPlacements, type Placement } from '@/offline/placements';
import type { Catalog } from '@/offline/types';
import { useStudentData } from '@/providers/studentDataContext';

/** Null until the first download. */
export function useCatalog(): Catalog | null {
  return useStore(useStudentData().logbook.state, (state) => state.catalog?.body ?? null);
}

export function usePlacements(): Placement[] {
  const catalog = useCatalog();
  const today = useFormatter().getToday();
  return useMemo(() => (catalog ? listPlacements(catalog, today) : []), [catalog, today]);
}

export function usePlacement(enrollmentId: string | undefined): Placement | undefined {
  return usePlacements().find(({ enrollment }) => enrollment.id === enrollmentId);
}

export function useForms(): StudentForm[] {
  const state = useStoreWhileFocused(useStudentData().logbook.state);
  return useMemo(() => listForms(state), [state]);
}

export function useStudentForm(formId: string): StudentForm | undefined {
  const state = useStoreWhileFocused(useStudentData().logbook.state);
  return useMemo(() => findForm(state, formId), [state, formId]);
}

export function useRejectedCount(): number {
  return useStore(
    useStudentData().logbook.state,
    ({ serverCopies, localCopies }) =>
      [...serverCopies.values()].filter(
        ({ id, status }) => status === 'rejected' && !localCopies.has(id),
      ).length,
  );
}
