import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/api/ApiError';
import { enrolFromFile } from '@/api/roster';
import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/hooks/useApiMutation';
import { pickDocument, type PickedDocument } from '@/platform/pickDocument';
import { useSession } from '@/providers/sessionContext';

const MAX_FILE_MEGABYTES = 2;

export type Roster = Schemas['RosterResponse'];
export type RosterRow = Schemas['RosterRowResult'];

export interface RosterImport {
  fileName: string | undefined;
  /** The preview, and after the import its result. */
  roster: Roster | undefined;
  isReading: boolean;
  isImporting: boolean;
  isImported: boolean;
  error: unknown;
  chooseFile: () => void;
  confirmImport: () => void;
}

export function useRosterImport(): RosterImport {
  const { api } = useSession();
  const [file, setFile] = useState<PickedDocument>();
  const importing = useApiMutation(
    (_, { part }: PickedDocument) => enrolFromFile(api, part, { isDryRun: false }),
    { isErrorShownInline: true },
  );
  const preview = useMutation({
    mutationFn: async ({ part, byteCount }: PickedDocument) => {
      if (byteCount > MAX_FILE_MEGABYTES * 2 ** 20) {
        throw new ApiError('too_large', 413, { max_megabytes: MAX_FILE_MEGABYTES });
      }
      return enrolFromFile(api, part, { isDryRun: true });
    },
  });
  const picking = useMutation({
    mutationFn: pickDocument,
    onSuccess: (picked) => {
      if (!picked) return;
      setFile(picked);
      importing.reset();
      preview.mutate(picked);
    },
  });
  return {
    fileName: file?.name,
    roster: importing.data ?? preview.data,
    isReading: preview.isPending,
    isImporting: importing.isPending,
    isImported: importing.isSuccess,
    error: picking.error ?? preview.error ?? importing.error,
    chooseFile: () => picking.mutate(),
    confirmImport: () => file && importing.mutate(file),
  };
}
