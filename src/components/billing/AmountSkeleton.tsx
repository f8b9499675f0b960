import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { Card } from '../common/Card';
import { layoutStyles, Row, Stack } from '../common/Layout';

const ROW_OPACITIES = [1, 0.7, 0.4];

/** The loading state of a headline amount above a list of amounts. */
export function AmountSkeleton() {
  const { t } = useTranslation();

  return (
    <View role="progressbar" aria-label={t('common.loading')} style={layoutStyles.scrollContent}>
      <Card gap="lg">
        <Bar width="30%" />
        <Bar width="50%" height={32} />
        <Bar width="40%" />
      </Card>
      <AmountRowsSkeleton />
    </View>
  );
}

export function AmountRowsSkeleton() {
  return (
    <Card gap="xl">
      {ROW_OPACITIES.map(opacity => (
        <Row key={opacity} style={{ opacity }}>
          <Stack fill gap="md">
            <Bar width="50%" />
            <Bar width="75%" height={8} />
          </Stack>
          <Bar width={64} />
        </Row>
      ))}
    </Card>
  );
}

function Bar({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  return <View style={[styles.bar, { width, height }]} />;
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.field, backgroundColor: colors.border },
});
