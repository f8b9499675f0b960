import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { FieldError } from '../../../components/common/Field';
import {
  buildSignaturePath,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
  toSignaturePoint,
} from '../../../domain/intake/signature';
import type { SignaturePoint, SignatureStroke } from '../../../domain/intake/types';
import { colors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/metrics';

const BASELINE_PATH = 'M32 240H568M36 204l20 20m0-20l-20 20';

export function SignatureDrawing({ strokes }: { strokes: SignatureStroke[] }) {
  return (
    <View style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path d={BASELINE_PATH} stroke={colors.borderStrong} strokeWidth={2} />
        <Path
          d={buildSignaturePath(strokes)}
          fill="none"
          stroke={colors.text}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface SignaturePadProps {
  label: string;
  strokes: SignatureStroke[];
  error?: string;
  onChange: (strokes: SignatureStroke[]) => void;
}

export function SignaturePad({ label, strokes, error, onChange }: SignaturePadProps) {
  const padWidth = useRef(SIGNATURE_WIDTH);
  // Touch events can arrive faster than renders, so the ref holds every point and the state draws them.
  const points = useRef<SignatureStroke>([]);
  const [activeStroke, setActiveStroke] = useState<SignatureStroke>([]);

  function setPoints(stroke: SignatureStroke) {
    points.current = stroke;
    setActiveStroke(stroke);
  }

  function addPoint(touch: SignaturePoint) {
    setPoints([...points.current, toSignaturePoint(touch, padWidth.current)]);
  }

  function finishStroke() {
    if (points.current.length > 0) {
      onChange([...strokes, points.current]);
      setPoints([]);
    }
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    // Activates before the scroll view can take a vertical stroke.
    minDistance: 0,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: finishStroke,
  });

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={event => (padWidth.current = event.nativeEvent.layout.width)}
          style={[styles.pad, !!error && styles.invalid]}
        >
          <SignatureDrawing strokes={[...strokes, activeStroke]} />
        </View>
      </GestureDetector>
      {!!error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, pointerEvents: 'none' },
  pad: {
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  // Out of the layout flow, so that the pad does not move when the first stroke clears the error.
  error: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
});
