import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

export function StatusDot({ color }: { color: ColorName }) {
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
