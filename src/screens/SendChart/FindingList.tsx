import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { formatColumnRanges } from '../../domain/chart/columnText';
import type { Finding } from '../../domain/sendPlan';
import type { ScheduledCase } from '../../domain/types';
import type { Tone } from '../../styles/colors';

import { useFindingLinks } from './useFindingLinks';

interface FindingListProps {
  title: string;
  tone: Tone;
  findings: Finding[];
  scheduledCase: ScheduledCase;
}

export function FindingList({
  title,
  tone,
  findings,
  scheduledCase: { id, office },
}: FindingListProps) {
  const { t } = useTranslation();
  const openFinding = useFindingLinks(id);

  function describeFinding({ code, columns }: Finding): string {
    return code === 'proposedEnd' || code === 'undeliveredReadings'
      ? t(`send.findingDetails.${code}`)
      : formatColumnRanges(columns, office.timezone);
  }

  if (findings.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card isList>
        <RowList>
          {findings.map(finding => (
            <ListRow
              key={finding.code}
              leading={<IconTile icon={CircleAlert} tone={tone} />}
              title={t(`send.findings.${finding.code}`)}
              subtitle={describeFinding(finding)}
              onPress={() => openFinding(finding)}
            />
          ))}
        </RowList>
      </Card>
    </Section>
  );
}
