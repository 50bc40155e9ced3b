import { useMutation } from '@tanstack/react-query';

import { useSnackbar } from '@/components/feedback/Snackbar';
import { saveFile } from '@/platform/saveFile';
import { useSession } from '@/providers/sessionContext';

import { useErrorMessage } from './useErrorMessage';

interface ExportRequest {
  path: string;
  query?: object;
  /** The name of the file without its extension, in the user's language. */
  title: string;
  extension: 'csv' | 'pdf';
}

const MIME_TYPE_BY_EXTENSION = { csv: 'text/csv', pdf: 'application/pdf' } as const;

/** Downloads a file from the API, then shares it on a phone or saves it on the web. */
export function useFileExport(): {
  exportFile: (request: ExportRequest) => void;
  isExporting: boolean;
} {
  const { api } = useSession();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: async ({ path, query, title, extension }: ExportRequest) =>
      saveFile({
        name: `${title.replace(/[\s\\/:*?"<>|#%.·]+/g, '-').slice(0, 100)}.${extension}`,
        mimeType: MIME_TYPE_BY_EXTENSION[extension],
        bytes: await api.getBytes(path, query),
      }),
    onError: (error) => showSnackbar(describeError(error), 'error'),
  });
  return { exportFile: mutate, isExporting: isPending };
}
