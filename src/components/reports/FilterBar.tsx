import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { layoutStyles, Row } from '../common/Layout';

/** The row of filters under a pushed screen's header. */
export function FilterBar({ children }: { children: ReactNode }) {
  return (
    <View style={styles.bar}>
      <Row wrap style={[layoutStyles.centeredColumn, styles.content]}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
