import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';

import { getPhotoSize, PHOTO_QUALITY_PERCENT } from '../camera';

/** Returns a downscaled JPEG in base64. Re-encoding also drops metadata, such as the location. */
export async function encodePhoto(image: Image): Promise<string> {
  const { width, height } = getPhotoSize(image);
  const resizedImage = await image.resizeAsync(width, height);
  const { buffer } = await resizedImage.toEncodedImageDataAsync('jpg', PHOTO_QUALITY_PERCENT);
  return fromByteArray(new Uint8Array(buffer));
}
