import type { SignaturePoint, SignatureStroke } from './types';

/** The pad's coordinate system, whatever its size on screen. The server uses the same values. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;
const MIN_SIGNATURE_LENGTH = 60;

/** Converts a touch on a pad that is `padWidth` points wide. A touch outside moves to the edge. */
export function toSignaturePoint({ x, y }: SignaturePoint, padWidth: number): SignaturePoint {
  const scaleCoordinate = (value: number, maximum: number) =>
    Math.min(maximum, Math.max(0, Math.round((value * SIGNATURE_WIDTH) / padWidth)));
  return { x: scaleCoordinate(x, SIGNATURE_WIDTH), y: scaleCoordinate(y, SIGNATURE_HEIGHT) };
}

/** True also for a tap or a slip of the finger. */
export function isSignatureEmpty(strokes: SignatureStroke[]): boolean {
  const segmentLengths = strokes.flatMap(stroke =>
    stroke.map((point, index) => {
      const previous = stroke[index - 1] ?? point;
      return Math.hypot(point.x - previous.x, point.y - previous.y);
    }),
  );
  return segmentLengths.reduce((total, length) => total + length, 0) < MIN_SIGNATURE_LENGTH;
}

/** Returns SVG path data. The empty first segment draws a stroke of one point as a dot. */
export function buildSignaturePath(strokes: SignatureStroke[]): string {
  return strokes
    .flatMap(stroke =>
      stroke.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}h0` : `L${x} ${y}`)),
    )
    .join('');
}
