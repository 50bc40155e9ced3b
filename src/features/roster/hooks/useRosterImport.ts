import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/api/ApiError';
import { enrolFromFile } from '@/api/roster';
import { useApiMutation } from '@/hooks/useApiMutation';
import { pickDocument, type PickedDocument } from '@/platform/pickDocument';
import { useSession } from '@/providers/sessionContext';

import type { Roster } from '../rosterRows';

const MAX_FILE_MEGABYTES = 2;

export interface RosterImport {
  fileName: string | undefined;
  /** The preview, and after the import its result. */
  roster: Roster | undefined;
  isReading: boolean;
  isImporting: boolean;
  isImported: boolean;
  error: unknown;
  chooseFile: () => void;
  /** Undefined unless the preview has failed. */
  retryPreview: (() => void) | undefined;
  confirmImport: () => void;
}

/** `defaultInternshipCode` applies to each row that has no internship code. */
export function useRosterImport(defaultInternshipCode: string | null): RosterImport {
  const { api } = useSession();
  const [file, setFile] = useState<PickedDocument>();
  const query = { default_internship_code: defaultInternshipCode };
  const importing = useApiMutation(
    (_, { part }: PickedDocument) => enrolFromFile(api, part, query),
    { isErrorShownInline: true },
  );
  const preview = useMutation({
    mutationFn: async ({ part, byteCount }: PickedDocument) => {
      if (byteCount > MAX_FILE_MEGABYTES * 2 ** 20) {
        throw new ApiError('too_large', 413, { max_megabytes: MAX_FILE_MEGABYTES });
      }
      return enrolFromFile(api, part, { ...query, dry_run: true });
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
    retryPreview: file && preview.isError ? () => preview.mutate(file) : undefined,
    confirmImport: () => file && importing.mutate(file),
  };
}
