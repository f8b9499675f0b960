import { StyleSheet, View } from 'react-native';

import { clampNumber } from '../../domain/numbers';
import { type ColorName, colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

interface ProgressBarProps {
  label: string;
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'brand' }: ProgressBarProps) {
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.background },
  bar: { height: 8, borderRadius: radii.round },
});
