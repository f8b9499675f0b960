import type { ComponentType, Ref } from 'react';

/** A card stays legible at this size, and encrypting it takes a fraction of a second. */
const MAX_PHOTO_DIMENSION = 1280;
export const PHOTO_QUALITY_PERCENT = 70;

export interface ViewfinderHandle {
  /** Returns a downscaled JPEG in base64. No file is written. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onError(): void;
}

export interface Camera {
  /** Asks for permission if it can. Returns false if it is denied, or if the device has no camera. */
  requestAccess(): Promise<boolean>;
  /** Fills its parent with the back camera's picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export function getPhotoSize(source: { width: number; height: number }) {
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(source.width, source.height));
  return { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
}
