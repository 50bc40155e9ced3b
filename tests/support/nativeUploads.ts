/** Stands in for the phone's files, and for the native code that encodes a multipart request. */
import type { TestNetwork } from './TestNetwork';

type NativePart = { fieldName: string } & ({ string: string } | { uri: string; name: string });

const BOUNDARY = 'test-boundary';

export const bytesByUri = new Map<string, Buffer>();

/** The part of expo-file-system that writes a temporary file. */
export const fileSystemModule = {
  Paths: { cache: 'file:///cache' },
  File: class {
    readonly uri: string;
    constructor(directory: string, name: string) {
      this.uri = `${directory}/${name}`;
    }
    create() {
      bytesByUri.set(this.uri, Buffer.alloc(0));
    }
    write(content: string, options?: { encoding: BufferEncoding }) {
      bytesByUri.set(this.uri, Buffer.from(content, options?.encoding));
    }
    delete() {
      bytesByUri.delete(this.uri);
    }
  },
};

function encodePart(part: NativePart) {
  const isText = 'string' in part;
  const content = isText ? Buffer.from(part.string) : bytesByUri.get(part.uri);
  if (!content) throw new Error(`part fieldName=${part.fieldName} has no string and no file`);
  const fileName = isText ? '' : `; filename="${part.name}"`;
  const header = `Content-Disposition: form-data; name="${part.fieldName}"${fileName}`;
  return [Buffer.from(`--${BOUNDARY}\r\n${header}\r\n\r\n`), content, Buffer.from('\r\n')];
}

/** Makes requests use React Native's `FormData`, whose files are URIs in `bytesByUri`. */
export function enableNativeUploads({ httpClient }: TestNetwork) {
  const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  globalThis.FormData = NativeFormData;
  httpClient.interceptors.request.use((request) => {
    if (!(request.data instanceof NativeFormData)) return request;
    const parts: NativePart[] = request.data.getParts();
    request.data = Buffer.concat([...parts.flatMap(encodePart), Buffer.from(`--${BOUNDARY}--`)]);
    request.headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`);
    return request;
  });
}
