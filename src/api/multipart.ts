import type { Api } from './Api';

const MULTIPART_TIMEOUT_MS = 60_000;

/** A browser uploads a `Blob`. React Native uploads a file by its URI. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export async function postMultipart<Body>(
  api: Api,
  url: string,
  parts: Record<string, string | FilePart | undefined>,
  params?: object,
): Promise<Body> {
  const data = new FormData();
  for (const [name, part] of Object.entries(parts)) {
    if (part !== undefined) data.append(name, part as Blob);
  }
  // Without this header, axios declares the body as URL-encoded on React Native.
  const headers = { 'Content-Type': 'multipart/form-data' };
  const config = { method: 'POST', url, data, params, headers, timeout: MULTIPART_TIMEOUT_MS };
  return (await api.send<Body>(config)).data;
}
