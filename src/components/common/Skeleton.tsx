import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

import { Card } from './Card';
import { layoutStyles, Row, Stack } from './Layout';

interface CardListSkeletonProps {
  cardCount?: number;
  isFullWidth?: boolean;
}

export function CardListSkeleton({ cardCount = 4, isFullWidth }: CardListSkeletonProps) {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layoutStyles.scrollContent, isFullWidth && styles.fullWidth]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (cardCount + 1) }}>
          <Row gap="md">
            <View style={styles.tile} />
            <Stack fill gap="md">
              <View style={[styles.line, styles.titleLine]} />
              <View style={[styles.line, styles.detailLine]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { maxWidth: '100%' },
  tile: { width: 48, height: 48, borderRadius: radii.field, backgroundColor: colors.primaryTint },
  line: { height: 12, borderRadius: radii.round },
  titleLine: { width: '55%', backgroundColor: colors.border },
  detailLine: { width: '80%', backgroundColor: colors.background },
});
