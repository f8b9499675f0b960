import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { PhotoSlot } from '../../domain/intake/types';
import { useRuntime } from '../../hooks/useRuntime';

import type { KioskForm } from './useKioskForm';

/** Fills a photo slot from the camera, or from the file picker if the camera is unavailable. */
export function usePhotoCapture({ intake, setValues }: KioskForm) {
  const { platform, intakeQueue } = useRuntime();
  const [cameraSlot, setCameraSlot] = useState<PhotoSlot | null>(null);
  const [failedPhotoSlot, setFailedPhotoSlot] = useState<PhotoSlot | null>(null);

  /** `source` resolves to a JPEG in base64, or to null if the user cancelled. */
  async function storePhoto(slot: PhotoSlot, source: string | Promise<string | null>) {
    setCameraSlot(null);
    try {
      const base64 = await source;
      if (base64 !== null) {
        const photoId = await intakeQueue.savePhoto(intake.id, base64);
        setValues({ photoIds: { ...intake.values.photoIds, [slot]: photoId } });
      }
    } catch {
      setFailedPhotoSlot(slot);
    }
  }

  function pickPhoto(slot: PhotoSlot) {
    return storePhoto(slot, platform.documentPicker.pickPhoto());
  }

  async function requestPhoto(slot: PhotoSlot) {
    Keyboard.dismiss();
    setFailedPhotoSlot(null);
    if (await platform.camera.requestAccess().catch(() => false)) {
      setCameraSlot(slot);
    } else {
      await pickPhoto(slot);
    }
  }

  return {
    cameraSlot,
    failedPhotoSlot,
    requestPhoto,
    pickPhoto,
    storePhoto,
    closeCamera: () => setCameraSlot(null),
  };
}
