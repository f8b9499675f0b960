import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { RowList } from '../../components/common/ListRow';
import { spacing } from '../../styles/metrics';

export function HistoryCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card isList>
      <RowList>
        <AppText role="heading" variant="strong" style={styles.title}>
          {title}
        </AppText>
        {children}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
