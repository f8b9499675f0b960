import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduledCase } from '../../domain/types';
import { usePermission } from '../../hooks/useCurrentUser';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

export function DrawerActions({
  scheduledCase,
  onClose,
}: {
  scheduledCase: ScheduledCase;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, chart, status } = scheduledCase;
  const canEdit = usePermission('managePractice');
  const canOpenChart = usePermission('editCharts') && (chart !== null || status !== 'cancelled');

  function openEditor() {
    onClose();
    navigation.navigate('AppointmentEditor', { appointmentId: id });
  }

  function openChart() {
    onClose();
    navigation.navigate('Chart', { chartId: id });
  }

  if (!canEdit && !canOpenChart) {
    return <Button label={t('common.done')} variant="tinted" onPress={onClose} />;
  }
  return (
    <Row>
      {canEdit && (
        <Button
          label={t(canOpenChart ? 'common.edit' : 'appointments.editTitle')}
          variant="outline"
          fill={!canOpenChart}
          onPress={openEditor}
          style={styles.edit}
        />
      )}
      {canOpenChart && (
        <Button
          label={t(chart ? 'cases.openChart' : 'cases.startChart')}
          fill
          onPress={openChart}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  edit: { minWidth: 108 },
});
