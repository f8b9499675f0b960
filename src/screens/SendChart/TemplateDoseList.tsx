import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CaseChart } from '../../components/case/CaseChartLoader';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FieldError } from '../../components/common/Field';
import { Row, Stack } from '../../components/common/Layout';
import { RowList } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import {
  buildConfirmationEdits,
  type ConfirmationBlocker,
  findConfirmationBlocker,
} from '../../domain/chart/doseConfirmation';
import { formatDose } from '../../domain/chart/doseText';
import type { ChartEdit, DrugEntry } from '../../domain/chart/types';
import { toggleItem } from '../../domain/collections';
import { joinDetails } from '../../domain/text';
import { formatTime, MINUTE_MS } from '../../domain/time';
import { useEditChart } from '../../hooks/useChart';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePlatform } from '../../hooks/useRuntime';
import { spacing } from '../../styles/metrics';

/** The chart's unconfirmed template doses, each with Not given, above one Confirm. */
export function TemplateDoseList({ scheduledCase, chart }: CaseChart) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { triggerHaptic } = usePlatform();
  const editChart = useEditChart(chart);
  const now = useCurrentTime(MINUTE_MS);
  const [notGivenIds, setNotGivenIds] = useState<string[]>([]);

  const doses = chart.drugEntries.filter(dose => !dose.isConfirmed);
  if (doses.length === 0) {
    return null;
  }
  const context = { weightKg: chart.weightKg, anesEnd: chart.anesEnd, now };
  const edits = buildConfirmationEdits(doses, notGivenIds, context);
  const givenDoses = doses.filter(dose => !notGivenIds.includes(dose.id));

  function confirmDoses(confirmationEdits: ChartEdit[]) {
    editChart(...confirmationEdits);
    triggerHaptic('success');
  }

  return (
    <Section title={t('send.doses.title')}>
      <Card isList gap="sm" style={styles.card}>
        <RowList>
          {doses.map(dose => (
            <DoseRow
              key={dose.id}
              dose={dose}
              timezone={scheduledCase.office.timezone}
              blocker={findConfirmationBlocker(dose, context)}
              isNotGiven={notGivenIds.includes(dose.id)}
              onToggle={() => setNotGivenIds(toggleItem(notGivenIds, dose.id))}
            />
          ))}
        </RowList>
        {givenDoses.some(dose => findConfirmationBlocker(dose, context) === 'noWeight') && (
          <Button
            label={t('send.doses.enterWeight')}
            variant="tinted"
            onPress={() =>
              navigation.navigate(
                'Chart',
                { chartId: chart.id, sheet: { name: 'weight' } },
                { pop: true },
              )
            }
          />
        )}
        <Button
          label={t('send.doses.confirm', { count: givenDoses.length })}
          icon={Check}
          isDisabled={edits === null}
          onPress={() => edits && confirmDoses(edits)}
        />
      </Card>
    </Section>
  );
}

interface DoseRowProps {
  dose: DrugEntry;
  timezone: string;
  blocker: ConfirmationBlocker | null;
  isNotGiven: boolean;
  onToggle: () => void;
}

function DoseRow({ dose, timezone, blocker, isNotGiven, onToggle }: DoseRowProps) {
  const { t } = useTranslation();
  const name = `${dose.drug} ${formatDose(dose)}`;
  return (
    <Row gap="md" style={styles.row}>
      <Stack fill>
        <AppText
          weight="semibold"
          color={isNotGiven ? 'muted' : 'text'}
          style={isNotGiven && styles.notGiven}
        >
          {name}
        </AppText>
        <AppText variant="detail" color="muted">
          {joinDetails(
            dose.start && formatTime(dose.start, timezone),
            t(`drugs.routes.${dose.route}`),
          )}
        </AppText>
        {blocker && !isNotGiven && <FieldError message={t(`send.doses.blockers.${blocker}`)} />}
      </Stack>
      <ChipGroup
        label={name}
        isLabelHidden
        options={[{ value: dose.id, label: t('send.doses.notGiven') }]}
        selected={isNotGiven ? [dose.id] : []}
        onSelect={onToggle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
  row: { paddingVertical: spacing.sm },
  notGiven: { textDecorationLine: 'line-through' },
});
