import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Stack } from '../../components/common/Layout';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Pill } from '../../components/common/Pill';
import type { LocalDate } from '../../domain/dates';
import { useOffices } from '../../hooks/useOffices';
import { spacing } from '../../styles/metrics';

/** Leads a practice that has no appointments through its first office and first appointment. */
export function SetupGuide({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOffice = useOffices().data?.some(office => !office.isArchived);

  return (
    <Stack gap="md" justify="center" style={styles.guide}>
      <AppText variant="heading" align="center">
        {t('calendar.empty')}
      </AppText>
      <Card
        title={t('calendar.setup.title')}
        gap="sm"
        accessory={
          <Pill tone="primary" label={t('calendar.setup.progress', { step: hasOffice ? 2 : 1 })} />
        }
      >
        <RowList>
          <ListRow
            title={t('calendar.setup.office.title')}
            titleColor={hasOffice ? 'muted' : 'text'}
            subtitle={t(hasOffice ? 'common.done' : 'calendar.setup.office.message')}
            leading={
              hasOffice ? <IconTile icon={Check} tone="success" /> : <IconTile icon={Building} />
            }
          />
          <ListRow
            title={t('calendar.setup.appointment.title')}
            titleColor={hasOffice ? 'text' : 'muted'}
            subtitle={t('calendar.setup.appointment.message')}
            leading={<IconTile icon={CalendarPlus} tone={hasOffice ? 'primary' : 'neutral'} />}
          />
        </RowList>
        {hasOffice ? (
          <Button
            label={t('calendar.setup.appointment.action')}
            onPress={() => navigation.navigate('AppointmentEditor', { date })}
          />
        ) : (
          <Button
            label={t('calendar.setup.office.action')}
            onPress={() => navigation.navigate('OfficeEditor')}
          />
        )}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  guide: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
  },
});
