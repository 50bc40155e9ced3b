import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FilePart } from '@/api/multipart';

/** Calls `send` with the image as a temporary file, since React Native cannot upload bytes. */
export async function sendAsJpegPart<Result>(
  base64: string,
  send: (part: FilePart) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  try {
    file.write(base64, { encoding: 'base64' });
    return await send({ uri: file.uri, name: 'screenshot.jpg', type: 'image/jpeg' });
  } finally {
    file.delete();
  }
}
