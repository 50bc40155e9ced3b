import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const LONG_EDGE_CANDIDATES = [2000, 1400, 900];
const JPEG_QUALITY = 0.7;
/** One megabyte, encoded as base64. */
const MAX_BASE64_LENGTH = 1_400_000;

export type ScreenshotSource = 'camera' | 'gallery';
export type ScreenshotResult =
  { status: 'picked'; base64: string } | { status: 'cancelled' | 'denied' | 'failed' };

/** Decoding applies the orientation, and encoding drops the metadata, including the position. */
async function encodeAsJpeg(uri: string): Promise<string | undefined> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  let base64: string | undefined;
  for (const longEdge of LONG_EDGE_CANDIDATES) {
    const scale = Math.min(1, longEdge / Math.max(original.width, original.height));
    const resized = await ImageManipulator.manipulate(original)
      .resize({ width: Math.ceil(original.width * scale) })
      .renderAsync();
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true };
    base64 = (await resized.saveAsync(options)).base64;
    if (!base64 || base64.length <= MAX_BASE64_LENGTH) break;
  }
  return base64;
}

/** The system's photo picker needs no permission; the camera does. */
export async function pickScreenshot(source: ScreenshotSource): Promise<ScreenshotResult> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    const base64 = await encodeAsJpeg(asset.uri);
    return base64 ? { status: 'picked', base64 } : { status: 'failed' };
  } catch {
    return { status: 'failed' };
  }
}
