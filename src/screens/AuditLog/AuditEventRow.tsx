import type { LucideIcon } from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eye from 'lucide-react-native/icons/eye';
import LogIn from 'lucide-react-native/icons/log-in';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { type AuditEvent, describeAuditEvent } from '../../domain/auditLog';
import { formatDate, getLocalDate } from '../../domain/dates';
import { preventBreaksInDetails } from '../../domain/lineBreaks';
import { joinDetails } from '../../domain/text';
import { formatTime } from '../../domain/time';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

const ACTION_TILES: Record<AuditEvent['action'], { icon: LucideIcon; tone: Tone }> = {
  signIn: { icon: LogIn, tone: 'primary' },
  failedSignIn: { icon: LogIn, tone: 'danger' },
  read: { icon: Eye, tone: 'neutral' },
  create: { icon: Plus, tone: 'info' },
  update: { icon: Pencil, tone: 'info' },
  delete: { icon: Trash, tone: 'danger' },
  send: { icon: Send, tone: 'success' },
  export: { icon: Share, tone: 'warning' },
  payment: { icon: CreditCard, tone: 'success' },
};

export function AuditEventRow({ event, timezone }: { event: AuditEvent; timezone: string }) {
  const dateText = formatDate(getLocalDate(event.occurredAt, timezone), 'shortDate');

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile {...ACTION_TILES[event.action]} />
      <Stack fill>
        <Row align="baseline">
          <AppText weight="semibold" style={layoutStyles.fill}>
            {describeAuditEvent(event)}
          </AppText>
          <AppText variant="label">{formatTime(event.occurredAt, timezone)}</AppText>
        </Row>
        {!!event.patientName && <AppText variant="detail">{event.patientName}</AppText>}
        <AppText variant="caption" color="muted">
          {preventBreaksInDetails(joinDetails(dateText, event.userName, event.deviceName))}
        </AppText>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
