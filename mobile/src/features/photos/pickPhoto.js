import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { duringErrand } from '../../shared/errands.js';
import { deleteTempFile } from '../../shared/platform/tempFiles';

// Enough to read the small print of a long receipt.
const MOST_PIXELS = 3_000_000;
const QUALITY = 0.7;

/**
 * Shrinks a picture to a JPEG, as `{ uri, base64 }`, and deletes the original. Drawing it afresh leaves
 * out its location and all other metadata. The caller deletes `uri`.
 */
export async function shrinkPicture({ uri, width, height }) {
  const scale = Math.sqrt(MOST_PIXELS / (width * height));
  const context = ImageManipulator.manipulate(uri);
  if (scale < 1) context.resize({ width: Math.round(width * scale) });
  try {
    const image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true });
  } catch (cause) {
    throw new Error('That file could not be opened as a picture.', { cause });
  } finally {
    deleteTempFile(uri);
  }
}

/** Each gives `{ uri, width, height }`, or undefined if the person backs out. */
export const fromGallery = async () =>
  (await duringErrand(() => ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }))).assets?.[0];

export async function fromCamera() {
  const { granted } = await duringErrand(() => ImagePicker.requestCameraPermissionsAsync());
  if (!granted) throw new Error('The camera is not allowed. Choose a photo from the gallery instead.');
  return (await duringErrand(() => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }))).assets?.[0];
}

/** A photo as forms hold it, in base64, or undefined if the person backs out. */
export async function pickPhoto(source) {
  const picture = await source();
  if (!picture) return undefined;
  const { uri, base64 } = await shrinkPicture(picture);
  deleteTempFile(uri);
  return base64;
}
