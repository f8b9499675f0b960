import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { formatShortTime } from '../../domain/time';
import type { ScheduledCase, Schemas } from '../../domain/types';
import type { Tone } from '../../styles/colors';
import type { ChartParams } from '../Chart/ChartScreen';

type Finding = Schemas['ReviewFinding'];

/** Where in the chart each finding is corrected. */
const DESTINATIONS: Record<Finding['code'], Omit<ChartParams, 'chartId'>> = {
  noStart: { stage: 'general', sheet: { name: 'start' } },
  noEnd: { stage: 'general', sheet: { name: 'end' } },
  vitalsGap: { stage: 'intraop' },
};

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
  const navigation = useNavigation();

  if (findings.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card isList>
        <RowList>
          {findings.map(({ code, columns }) => (
            <ListRow
              key={code}
              leading={<IconTile icon={CircleAlert} tone={tone} />}
              title={t(`send.findings.${code}`)}
              subtitle={columns.map(column => formatShortTime(column, office.timezone)).join(', ')}
              onPress={() =>
                navigation.navigate('Chart', { chartId: id, ...DESTINATIONS[code] }, { pop: true })
              }
            />
          ))}
        </RowList>
      </Card>
    </Section>
  );
}
