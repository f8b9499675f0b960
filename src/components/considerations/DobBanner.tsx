import IdCard from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Considerations } from '../../domain/considerations';
import { formatDate, type LocalDate } from '../../domain/dates';
import { useToastMutation } from '../../hooks/useToastMutation';
import { confirmDob } from '../../services/api/considerations';
import { SCHEDULE_KEY } from '../../services/api/schedule';
import { tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Stack } from '../common/Layout';
import { ListRow, RowList } from '../common/ListRow';

/** Renders nothing once the date of birth is confirmed. */
export function DobBanner({ considerations }: { considerations: Considerations }) {
  const { t } = useTranslation();
  const { patientId, status, dob, conflictingDob } = considerations;
  const { runMutation, isPending, variables } = useToastMutation(
    (date: LocalDate) => confirmDob(patientId, date),
    SCHEDULE_KEY,
    t('considerations.dob.confirmed'),
  );

  function renderButton(date: LocalDate, accessibilityLabel?: string) {
    return (
      <Button
        label={t('common.confirm')}
        accessibilityLabel={accessibilityLabel}
        variant="warning"
        isCompact
        isLoading={isPending && variables === date}
        isDisabled={isPending && variables !== date}
        onPress={() => runMutation(date)}
      />
    );
  }

  function renderChoice(date: LocalDate, source: string) {
    const dateText = formatDate(date, 'longDate');
    const buttonLabel = t('considerations.dob.confirmDate', { date: dateText });
    return (
      <ListRow title={dateText} subtitle={source} trailing={renderButton(date, buttonLabel)} />
    );
  }

  if (status !== 'waitingStaff') {
    return null;
  }
  if (conflictingDob === null) {
    return (
      <Banner
        icon={IdCard}
        title={t('considerations.dob.title')}
        message={formatDate(dob, 'longDate')}
        action={renderButton(dob)}
      />
    );
  }
  return (
    <Stack style={styles.conflict}>
      <Banner
        icon={IdCard}
        title={t('considerations.dob.title')}
        message={t('considerations.dob.conflict')}
      />
      <Card isList style={styles.choices}>
        <RowList>
          {renderChoice(dob, t('considerations.dob.record'))}
          {renderChoice(conflictingDob, t('considerations.dob.intake'))}
        </RowList>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  conflict: { borderRadius: radii.card, backgroundColor: tones.warning.background },
  choices: { margin: spacing.md, marginTop: 0, paddingHorizontal: spacing.md },
});
