import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { layoutStyles, Row, Stack } from '../../components/common/Layout';
import { RowList } from '../../components/common/ListRow';
import { SubstanceRow } from '../../components/substances/SubstanceRow';
import { formatDate } from '../../domain/dates';
import { findDraft } from '../../domain/substances/drafts';
import type { SubstanceCase, SubstanceDraft } from '../../domain/substances/types';
import { joinDetails } from '../../domain/text';
import { usePermission } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles/metrics';

interface LogCaseCardProps {
  logCase: SubstanceCase;
  drafts: readonly SubstanceDraft[];
  onOpenLine: (drugName: string) => void;
}

export function LogCaseCard({ logCase, drafts, onOpenLine }: LogCaseCardProps) {
  const canEdit = usePermission('editCharts');
  return (
    <Card isList>
      <RowList>
        <Stack style={styles.heading}>
          <Row align="baseline">
            <AppText role="heading" variant="strong" style={layoutStyles.fill}>
              {logCase.patientName}
            </AppText>
            <AppText variant="detail" color="muted">
              {formatDate(logCase.date, 'shortDay')}
            </AppText>
          </Row>
          <AppText variant="detail" color="muted">
            {joinDetails(logCase.officeName, logCase.providerNames.join(', '))}
          </AppText>
        </Stack>
        {logCase.lines.map(line => (
          <SubstanceRow
            key={line.drug.name}
            line={line}
            draft={findDraft(drafts, logCase.chartId, line.drug.name)}
            onPress={canEdit ? () => onOpenLine(line.drug.name) : undefined}
          />
        ))}
      </RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
