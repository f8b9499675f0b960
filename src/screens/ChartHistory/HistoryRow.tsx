import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Row, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import {
  describeHistoryItem,
  describeMonitorValue,
  type HistoryItem,
} from '../../domain/chart/history';
import type { Chart } from '../../domain/chart/types';
import { formatDayAndTime } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { useStaffNames } from '../../hooks/useStaff';
import { spacing } from '../../styles/metrics';

const REMOVAL_APPEARANCE = { icon: Trash, tone: 'danger' } as const;
const UNREADABLE_APPEARANCE = { icon: CircleQuestionMark, tone: 'neutral' } as const;
const APPEARANCES = {
  updateFields: { icon: Pencil },
  shiftTimes: { icon: Clock },
  setVitalReading: { icon: HeartPulse },
  upsertDrugEntry: { icon: Syringe },
  upsertEvent: { icon: Flag },
  upsertRecoveryScore: { icon: ClipboardCheck },
  deleteVitalReading: REMOVAL_APPEARANCE,
  deleteDrugEntry: REMOVAL_APPEARANCE,
  deleteEvent: REMOVAL_APPEARANCE,
  deleteRecoveryScore: REMOVAL_APPEARANCE,
};

export function HistoryRow({
  item,
  chart,
  timezone,
}: {
  item: HistoryItem;
  chart: Chart;
  timezone: string;
}) {
  const { t } = useTranslation();
  const getStaffNames = useStaffNames();
  const { summary, previousValue } = describeHistoryItem(item, { timezone, getStaffNames });
  const details = joinDetails(previousValue, describeMonitorValue(item.operation, chart));

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile {...(item.operation ? APPEARANCES[item.operation.type] : UNREADABLE_APPEARANCE)} />
      <Stack fill align="flex-start">
        {item.rejectionCode !== null && (
          <Pill
            tone="warning"
            label={t(
              item.rejectionCode === 'chartSent'
                ? 'send.addenda.lateTitle'
                : 'send.history.rejected',
            )}
          />
        )}
        <AppText variant="detail" weight="semibold" selectable>
          {summary}
        </AppText>
        {!!details && (
          <AppText variant="detail" color="muted">
            {details}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {joinDetails(
            formatDayAndTime(item.editedAt, timezone),
            getStaffNames(item.authorId),
            item.deviceName,
          )}
        </AppText>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
