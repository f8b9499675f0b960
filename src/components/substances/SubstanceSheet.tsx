import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatConcentration } from '../../domain/chart/doseText';
import { preventBreaksInDetails } from '../../domain/lineBreaks';
import {
  describeAuthorship,
  describeRevision,
  formatAmount,
} from '../../domain/substances/substanceText';
import type { SubstanceCase, SubstanceLine } from '../../domain/substances/types';
import { joinDetails } from '../../domain/text';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/validation';
import { spacing } from '../../styles/metrics';
import { DrugMark } from '../case/DrugMark';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { Row, Stack } from '../common/Layout';
import { ListRow, RowList } from '../common/ListRow';
import { SaveErrorBanner } from '../common/SaveErrorBanner';
import { SelectField } from '../common/SelectField';
import { Sheet, SheetTitle } from '../common/Sheet';
import { TextField } from '../common/TextField';

import { AmountsEditor } from './AmountsEditor';
import { useSubstanceForm } from './useSubstanceForm';
import { WitnessSheet } from './WitnessSheet';

interface SubstanceSheetProps extends Pick<SubstanceCase, 'chartId' | 'patientName' | 'timezone'> {
  line: SubstanceLine;
  onClose: () => void;
}

export function SubstanceSheet({
  chartId,
  patientName,
  timezone,
  line,
  onClose,
}: SubstanceSheetProps) {
  const { t } = useTranslation();
  const form = useSubstanceForm(chartId, line, onClose);
  const { draft, conflict } = form;
  const { drug, given, revisions } = line;
  const strength = formatConcentration(drug.concentrationMgPerMl, drug.unit);

  const header = (
    <Row align="flex-start">
      <Stack style={styles.mark}>
        <DrugMark category={drug.category} height={44} />
      </Stack>
      <SheetTitle title={drug.name} subtitle={joinDetails(strength, patientName)} />
      <Stack align="flex-end">
        <AppText variant="title" isDense>
          {formatAmount(given.amount, drug.unit)}
        </AppText>
        <AppText variant="detail" color="muted" isDense>
          {t('substances.givenCaption')}
        </AppText>
      </Stack>
    </Row>
  );

  const footer = (
    <>
      {conflict && (
        <Banner
          icon={Users}
          title={t('substances.conflict.title', { name: conflict.recordedByName })}
          message={preventBreaksInDetails(describeRevision(conflict, drug.unit))}
        />
      )}
      {!conflict && form.saveError && <SaveErrorBanner error={form.saveError} />}
      <Row>
        {form.hasUnsavedChanges && (
          <Button
            label={t(conflict ? 'substances.conflict.discard' : 'common.discard.confirm')}
            variant="outline"
            isDisabled={form.isSaving}
            onPress={form.discardDraft}
          />
        )}
        <Button
          fill
          label={t(conflict ? 'substances.conflict.replace' : 'substances.save')}
          variant={conflict ? 'warning' : 'primary'}
          isLoading={form.isSaving}
          onPress={form.submitDraft}
        />
      </Row>
    </>
  );

  return (
    <Sheet title={drug.name} header={header} footer={footer} onClose={onClose}>
      <AmountsEditor
        draft={draft}
        given={given}
        error={form.amountError}
        onChange={form.updateDraft}
      />
      <SelectField
        label={t('substances.witness.title')}
        isLabelHidden
        icon={UserCheck}
        valueText={draft.witnessName ?? t('substances.witness.choose')}
        renderSheet={closeSheet => (
          <WitnessSheet witness={draft} onChange={form.updateDraft} onClose={closeSheet} />
        )}
      />
      <TextField
        label={t('substances.note')}
        isLabelHidden
        placeholder={t('substances.notePlaceholder')}
        defaultValue={draft.note}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={note => form.updateDraft({ note })}
      />
      {revisions.length > 0 && (
        <Field label={t('substances.history')}>
          <Card isOutlined isList>
            <RowList>
              {revisions.map(revision => (
                <ListRow
                  key={revision.version}
                  title={describeAuthorship(revision, timezone)}
                  subtitle={preventBreaksInDetails(describeRevision(revision, drug.unit))}
                />
              ))}
            </RowList>
          </Card>
        </Field>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mark: { paddingTop: spacing.xs },
});
