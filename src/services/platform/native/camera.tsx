import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { Camera, ViewfinderProps } from '../camera';

import { encodePhoto } from './photoEncoding';

function Viewfinder({ ref, onError }: ViewfinderProps) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await photoOutput.capturePhoto({ enableShutterSound: false }, {});
      try {
        return await encodePhoto(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <CameraView
      isActive
      device="back"
      outputs={[photoOutput]}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  async requestAccess() {
    const hasCamera = (await getDefaultCameraDevice('back')) !== undefined;
    return hasCamera && VisionCamera.requestCameraPermission();
  },
  Viewfinder,
};
