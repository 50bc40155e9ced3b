import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { DraftWriter, type SaveState } from '@/offline/DraftWriter';
import type { LocalSubmission } from '@/offline/types';
import { useServices } from '@/providers/servicesContext';
import { useStudentData } from '@/providers/studentDataContext';

/** Saves shortly after each change, and at once on leaving the screen or the foreground. */
export function useAutosave(draft: LocalSubmission): { writer: DraftWriter; saveState: SaveState } {
  const { logbook } = useStudentData();
  const { clock } = useServices();
  const [saveState, setSaveState] = useState<SaveState>(
    logbook.state.getState().localCopies.has(draft.id) ? 'saved' : 'unsaved',
  );
  const [writer] = useState(() => new DraftWriter(logbook, draft, clock, setSaveState));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void writer.flush());
    return () => {
      subscription.remove();
      void writer.flush();
    };
  }, [writer]);

  return { writer, saveState };
}
