import { getPhotoSize, PHOTO_QUALITY_PERCENT } from '../../src/services/platform/camera';

/** Returns the image at `url` as a downscaled JPEG in base64. */
export async function encodePhoto(url: string): Promise<string> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), getPhotoSize(image));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_QUALITY_PERCENT / 100).replace(/^.*,/, '');
}
