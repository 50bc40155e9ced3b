import { getDocumentAsync } from 'expo-document-picker';

import type { FilePart } from '@/api/multipart';

export interface PickedDocument {
  name: string;
  byteCount: number;
  part: FilePart;
}

/** Returns null on cancel. Every media type is offered, since Android has several for a CSV. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const { name, size = 0, uri, file } = asset;
  return {
    name,
    byteCount: size,
    // Only a browser sets `file`. OkHttp refuses some characters in the name of a part.
    part: file ?? { uri, name: 'document', type: 'application/octet-stream' },
  };
}
