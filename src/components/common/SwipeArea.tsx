import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 16;
const SWIPE_DISTANCE = 50;

interface SwipeAreaProps extends ViewProps {
  /** `step` is 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe: (step: 1 | -1) => void;
}

export function SwipeArea({ onSwipe, ...viewProps }: SwipeAreaProps) {
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
