import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';

import { getPhotoSize, PHOTO_QUALITY_PERCENT } from '../camera';

import { UPRIGHT } from './exifOrientation';

/** Returns a downscaled JPEG in base64. Re-encoding also drops metadata, such as the location. */
export async function encodePhoto(
  image: Image,
  { isMirrored, degrees } = UPRIGHT,
): Promise<string> {
  const { width, height } = getPhotoSize(image);
  let photo = await image.resizeAsync(width, height);
  if (isMirrored) {
    photo = await photo.mirrorHorizontallyAsync();
  }
  if (degrees !== 0) {
    photo = await photo.rotateAsync(degrees);
  }
  const { buffer } = await photo.toEncodedImageDataAsync('jpg', PHOTO_QUALITY_PERCENT);
  return fromByteArray(new Uint8Array(buffer));
}
