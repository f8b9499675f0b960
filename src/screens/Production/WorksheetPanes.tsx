import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../../components/common/Layout';
import { spacing } from '../../styles/metrics';

export function WorksheetPanes({ overview, lines }: { overview: ReactNode; lines: ReactNode }) {
  return (
    <Row fill gap="none" align="stretch">
      <Stack style={styles.overviewPane}>{overview}</Stack>
      <Stack fill>{lines}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Both panes pad their content, which would double the gap between them.
  overviewPane: { width: '46%', marginRight: -spacing.lg },
});
