import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Row, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { formatMoney } from '../../domain/money';
import { formatNumber } from '../../domain/numbers';
import type { ProductionTotal } from '../../domain/production';
import { colors } from '../../styles/colors';

export function TotalCard({ total, lineCount }: { total: ProductionTotal; lineCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amountCents, chartedCount, minutes, missingRateCount } = total;

  return (
    <Stack gap="md">
      <Card gap="none" style={styles.card}>
        <Row justify="space-between" wrap>
          <AppText color="inverse">{t('production.total')}</AppText>
          <Pill
            tone="primary"
            label={t('production.chartedCount', {
              charted: formatNumber(chartedCount),
              scheduled: formatNumber(lineCount),
            })}
          />
        </Row>
        <AppText variant="display" color="inverse" isDense>
          {amountCents === null ? t('rates.missing') : formatMoney(amountCents)}
        </AppText>
        <AppText variant="detail" color="inverse">
          {t('production.minutes', { count: minutes, minutes: formatNumber(minutes) })}
        </AppText>
      </Card>
      {missingRateCount > 0 && (
        <Banner
          title={t('production.missingRates.title', { count: missingRateCount })}
          message={t('production.missingRates.message')}
          action={
            <Button
              label={t('production.missingRates.action')}
              variant="warning"
              isCompact
              onPress={() => navigation.navigate('Rates')}
            />
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primary },
});
