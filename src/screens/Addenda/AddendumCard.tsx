import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { Divider, Stack } from '../../components/common/Layout';
import { Pill } from '../../components/common/Pill';
import { formatDayAndTime } from '../../domain/dates';
import type { Schemas } from '../../domain/types';

import { LateEntryLines } from './LateEntryLines';

export function AddendumCard({
  addendum,
  timezone,
}: {
  addendum: Schemas['AddendumResponse'];
  timezone: string;
}) {
  const { t } = useTranslation();
  const { number, text, anesStart, anesEnd, signerName, signerCredentials, signedAt } = addendum;
  return (
    <Card
      title={t('send.addenda.numbered', { number })}
      accessory={<Pill label={t('send.addenda.signed')} tone="success" icon={Lock} />}
      gap="sm"
    >
      <AppText selectable>{text}</AppText>
      <DetailRow
        label={t('send.addenda.correctedStart')}
        value={anesStart && formatDayAndTime(anesStart, timezone)}
      />
      <DetailRow
        label={t('send.addenda.correctedEnd')}
        value={anesEnd && formatDayAndTime(anesEnd, timezone)}
      />
      <LateEntryLines
        edits={addendum.lateEdits}
        readings={addendum.lateReadings}
        timezone={timezone}
      />
      <Divider />
      <Stack>
        <AppText variant="detail" weight="semibold">
          {[signerName, signerCredentials].filter(Boolean).join(', ')}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatDayAndTime(signedAt, timezone)}
        </AppText>
      </Stack>
    </Card>
  );
}
