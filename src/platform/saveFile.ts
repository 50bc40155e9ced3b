import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ExportedFile {
  name: string;
  mimeType: 'text/csv' | 'application/pdf';
  bytes: Uint8Array<ArrayBuffer>;
}

const UNIFORM_TYPE_BY_MIME_TYPE = {
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

/** Opens the share sheet. The file stays in the cache, since the receiving app reads it later. */
export async function saveFile({ name, mimeType, bytes }: ExportedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_BY_MIME_TYPE[mimeType] });
}
