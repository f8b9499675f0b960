import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { CheckRow } from '../../components/common/CheckRow';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import { type CaseChoices, type ChartReview, getAcknowledgmentKey } from '../../domain/sendPlan';
import { colors, tones } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { useFindingLinks } from '../SendChart/useFindingLinks';

interface CaseFindingsProps {
  chartId: string;
  review: ChartReview;
  isAcknowledged: boolean;
  isDisabled: boolean;
  onChange: (changes: CaseChoices) => void;
}

/** A chart's blockers or, when it has none, its warnings with their acknowledgment. */
export function CaseFindings({
  chartId,
  review,
  isAcknowledged,
  isDisabled,
  onChange,
}: CaseFindingsProps) {
  const { t } = useTranslation();
  const openFinding = useFindingLinks(chartId);
  const isBlocked = review.blockers.length > 0;
  const findings = isBlocked ? review.blockers : review.warnings;
  const tone = isBlocked ? 'danger' : 'warning';

  if (findings.length === 0) {
    return null;
  }
  return (
    <Stack>
      <Stack style={[styles.list, { backgroundColor: tones[tone].background }]}>
        {findings.map(finding => (
          <Touchable key={finding.code} disabled={isDisabled} onPress={() => openFinding(finding)}>
            <Row style={styles.finding}>
              <AppText variant="detail" color={tone} style={layoutStyles.fill}>
                {t(`send.findings.${finding.code}`)}
              </AppText>
              <ChevronRight size={18} color={colors[tone]} />
            </Row>
          </Touchable>
        ))}
      </Stack>
      {!isBlocked && (
        <CheckRow
          label={t('send.acknowledge')}
          isChecked={isAcknowledged}
          isDisabled={isDisabled}
          onChange={isChecked =>
            onChange({ acknowledgmentKey: isChecked ? getAcknowledgmentKey(review) : undefined })
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radii.field },
  finding: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
