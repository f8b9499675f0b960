import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConsiderationMedication, Considerations } from '../../domain/considerations';
import { formatDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { colors } from '../../styles/colors';
import { sizes } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Row, Stack } from '../common/Layout';
import { RowList } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

import { AlertLine } from './AlertLine';
import { ACTION_TONES } from './appearance';
import { SectionHeading } from './BulletSections';

interface MedicationTableProps {
  considerations: Considerations;
  /** Makes each row a button. */
  onEdit?: (medication: ConsiderationMedication) => void;
}

export function MedicationTable({ considerations, onEdit }: MedicationTableProps) {
  const { t } = useTranslation();
  const { meds, intakeId } = considerations;
  return (
    <Stack>
      <SectionHeading title={t('considerations.medications')} />
      {meds.length === 0 && (
        <AppText variant="detail" color="muted">
          {t(intakeId ? 'considerations.noMedications' : 'considerations.unknownMedications')}
        </AppText>
      )}
      <RowList>
        {meds.map(medication =>
          onEdit ? (
            <Touchable key={medication.key} onPress={() => onEdit(medication)}>
              <MedicationRow medication={medication} isEditable />
            </Touchable>
          ) : (
            <MedicationRow key={medication.key} medication={medication} />
          ),
        )}
      </RowList>
    </Stack>
  );
}

interface MedicationRowProps {
  medication: ConsiderationMedication;
  isEditable?: boolean;
}

function MedicationRow({ medication, isEditable }: MedicationRowProps) {
  const { t } = useTranslation();
  const { name, dose, action, instruction, origin, holdWarning, lastTakenOn } = medication;
  const details = joinDetails(
    action === null && t('considerations.noRule'),
    instruction,
    origin !== 'draft' && t(`considerations.medicationOrigins.${origin}`),
  );

  return (
    <Stack justify="center" style={styles.row}>
      <Row>
        <Stack fill>
          <AppText variant="label">
            {name}
            {!!dose && <AppText variant="detail" color="muted">{`  ${dose}`}</AppText>}
          </AppText>
          {!!details && (
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
          )}
        </Stack>
        {action ? (
          <Pill label={t(`considerations.actions.${action}`)} tone={ACTION_TONES[action]} />
        ) : (
          <Pill label={t('considerations.undecided')} />
        )}
        {isEditable && <Pencil size={16} color={colors.muted} />}
      </Row>
      {holdWarning === 'takenInHoldPeriod' && lastTakenOn !== null && (
        <AlertLine
          text={t('considerations.holdWarnings.takenInHoldPeriod', {
            date: formatDate(lastTakenOn, 'monthAndDay'),
          })}
        />
      )}
      {holdWarning === 'lastDoseUnknown' && (
        <AppText variant="caption" weight="bold" color="warning">
          {t('considerations.holdWarnings.lastDoseUnknown')}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: 6 },
});
