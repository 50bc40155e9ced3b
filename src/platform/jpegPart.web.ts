import type { FilePart } from '@/api/multipart';

export function sendAsJpegPart<Result>(
  base64: string,
  send: (part: FilePart) => Promise<Result>,
): Promise<Result> {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return send(new File([bytes], 'screenshot.jpg', { type: 'image/jpeg' }));
}
