import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Row, Stack } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import { MissingRatePill } from '../../components/rates/MissingRatePill';
import { preventBreaksInDetails } from '../../domain/lineBreaks';
import { formatMoney } from '../../domain/money';
import { explainLine, type ProductionLine } from '../../domain/production';
import { usePermission } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles/metrics';

export function LineRow({ line }: { line: ProductionLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appointmentId, amountCents } = line;
  const isCharted = line.minutes !== null;
  const hasChartLink = usePermission('editCharts') && !isCharted;

  const content = (
    <Row gap="md" style={styles.row}>
      <Stack fill>
        <AppText variant="strong" color={isCharted ? 'text' : 'muted'}>
          {line.patientName}
        </AppText>
        <AppText variant="caption" color="muted">
          {preventBreaksInDetails(explainLine(line))}
        </AppText>
      </Stack>
      {amountCents !== null && <AppText variant="strong">{formatMoney(amountCents)}</AppText>}
      {isCharted && amountCents === null && <MissingRatePill />}
      {hasChartLink && (
        <AppText variant="label" color="primary">
          {t('cases.openChart')}
        </AppText>
      )}
    </Row>
  );

  if (isCharted) {
    return (
      <Touchable onPress={() => navigation.navigate('Billing', { appointmentId })}>
        {content}
      </Touchable>
    );
  }
  if (hasChartLink) {
    return (
      <Touchable onPress={() => navigation.navigate('Chart', { chartId: appointmentId })}>
        {content}
      </Touchable>
    );
  }
  return content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
