import { StyleSheet, View } from 'react-native';

import type { Drug } from '../../domain/chart/types';
import { drugColors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

/** A bar in the color of the drug's syringe label. */
export function DrugMark({
  category,
  height = 28,
}: {
  category: Drug['category'];
  height?: number;
}) {
  return <View style={[styles.mark, { height, backgroundColor: drugColors[category].mark }]} />;
}

const styles = StyleSheet.create({
  mark: { width: 6, borderRadius: radii.round },
});
