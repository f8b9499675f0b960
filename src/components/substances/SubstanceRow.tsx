import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeDifference, listProblems } from '../../domain/substances/balance';
import { parseDraft } from '../../domain/substances/drafts';
import {
  describeControlledDrug,
  describeDifference,
  formatAmount,
} from '../../domain/substances/substanceText';
import type { SubstanceDraft, SubstanceLine } from '../../domain/substances/types';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { DrugMark } from '../case/DrugMark';
import { AppText } from '../common/AppText';
import { layoutStyles, Row, Stack } from '../common/Layout';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';

const COLUMN_NAMES = ['drawn', 'given', 'wasted', 'returned'] as const;

interface SubstanceRowProps {
  line: SubstanceLine;
  /** Shown in place of the saved entry. */
  draft: SubstanceDraft | undefined;
  onPress?: () => void;
}

export function SubstanceRow({ line, draft, onPress }: SubstanceRowProps) {
  const { t } = useTranslation();
  const { drug, given } = line;
  const entry = draft ? parseDraft(draft) : line.revisions[0];
  const problems = draft ? listProblems(entry, given) : line.problems;
  const amounts = { ...entry, given: given.amount };
  const difference = (entry && computeDifference(entry, given)) ?? 0;

  const content = (
    <Stack gap="sm" style={styles.row}>
      <Row>
        <DrugMark category={drug.category} height={22} />
        <Row fill wrap gap="none" align="baseline" style={styles.title}>
          <AppText weight="semibold" style={layoutStyles.shrink}>
            {drug.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {describeControlledDrug(drug)}
          </AppText>
        </Row>
        {onPress && <ChevronRight size={18} color={colors.muted} />}
      </Row>
      <Row gap="xs" align="flex-start">
        {COLUMN_NAMES.map(name => (
          <Stack key={name} fill>
            <AppText variant="caption" color="muted" isDense>
              {t(`substances.amounts.${name}`)}
            </AppText>
            <AppText variant="label" color={amounts[name] ? 'text' : 'muted'} isDense>
              {formatAmount(amounts[name], drug.unit)}
            </AppText>
          </Stack>
        ))}
      </Row>
      <Row wrap>
        {draft && <Pill tone="info" icon={CloudOff} label={t('substances.notSaved')} />}
        {!draft && problems.length === 0 && (
          <Pill tone="success" icon={Check} label={t('substances.balanced')} />
        )}
        {problems.map(problem =>
          problem === 'unbalanced' ? (
            <Pill key={problem} tone="danger" label={describeDifference(difference, drug.unit)} />
          ) : (
            <Pill key={problem} tone="warning" label={t(`substances.problems.${problem}`)} />
          ),
        )}
        {!!entry?.witnessName && (
          <AppText variant="caption" color="muted" style={layoutStyles.shrink}>
            {t('substances.witnessedBy', { name: entry.witnessName })}
          </AppText>
        )}
      </Row>
      {!!entry?.note && (
        <AppText variant="detail" color="muted">
          {entry.note}
        </AppText>
      )}
    </Stack>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  title: { columnGap: spacing.sm },
});
