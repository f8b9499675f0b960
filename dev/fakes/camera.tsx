import { useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../../src/services/platform/camera';

import { encodePhoto } from './photoEncoding';

const CARD_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#8d7b68"/>
  <rect x="110" y="118" width="580" height="364" rx="24" fill="#fdfdfb"/>
  <path d="M110 208v-66a24 24 0 0 1 24-24h532a24 24 0 0 1 24 24v66z" fill="#2b5c9e"/>
  <text x="144" y="176" font-family="sans-serif" font-size="34" fill="#fff">Sample card</text>
  <rect x="144" y="244" width="150" height="196" rx="12" fill="#d5dee8"/>
  <path d="M334 270h300M334 324h220M334 378h260" stroke="#b8c4d0" stroke-width="22"/>
</svg>`;
const CARD_URL = `data:image/svg+xml,${encodeURIComponent(CARD_SVG)}`;

function Viewfinder({ ref }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: () => encodePhoto(CARD_URL) }));
  return <Image source={{ uri: CARD_URL }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}

/** A camera that points at a sample card. `setAccessGranted` controls its permission. */
export function createFakeCamera() {
  let isAccessGranted = true;
  const camera: Camera = { requestAccess: async () => isAccessGranted, Viewfinder };

  function setAccessGranted(value: boolean): void {
    isAccessGranted = value;
  }

  return { ...camera, setAccessGranted };
}
