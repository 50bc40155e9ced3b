import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import { enrolFromFile } from '@/api/roster';
import { useApiMutation } from '@/hooks/useApiMutation';
import { pickDocument, type PickedDocument } from '@/platform/pickDocument';
import { useSession } from '@/providers/sessionContext';

import type { Roster } from '../rosterRows';

const MAX_FILE_MEGABYTES = 2;

interface RosterSource {
  file: PickedDocument;
  query: { default_internship_code: string | null };
}

interface RosterImport {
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
  const importing = useApiMutation(
    (_, { file, query }: RosterSource) => enrolFromFile(api, file.part, query),
    { isErrorShownInline: true },
  );
  const preview = useMutation({
    mutationFn: async ({ file, query }: RosterSource) => {
      if (file.byteCount > MAX_FILE_MEGABYTES * 2 ** 20) {
        throw new ApiError('too_large', 413, { max_megabytes: MAX_FILE_MEGABYTES });
      }
      return enrolFromFile(api, file.part, { ...query, dry_run: true });
    },
  });
  const previewFile = (file: PickedDocument): void =>
    preview.mutate({ file, query: { default_internship_code: defaultInternshipCode } });
  // The import sends what the preview sent, even if another internship has been selected since.
  const source = preview.variables;
  const picking = useMutation({
    mutationFn: pickDocument,
    onSuccess: (picked) => {
      if (!picked) return;
      importing.reset();
      previewFile(picked);
    },
  });
  return {
    fileName: source?.file.name,
    roster: importing.data ?? preview.data,
    isReading: preview.isPending,
    isImporting: importing.isPending,
    isImported: importing.isSuccess,
    error: picking.error ?? preview.error ?? importing.error,
    chooseFile: () => picking.mutate(),
    retryPreview: source && preview.isError ? () => previewFile(source.file) : undefined,
    confirmImport: () => source && importing.mutate(source),
  };
}
