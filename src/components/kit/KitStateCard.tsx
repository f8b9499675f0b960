import { useTranslation } from 'react-i18next';

import { formatTimeAgo, SECOND_MS } from '../../domain/time';
import type { Kit } from '../../domain/types';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { layoutStyles, Row } from '../common/Layout';

import { KitStatePill } from './KitStatePill';

export function KitStateCard({ kit }: { kit: Kit }) {
  const { t } = useTranslation();
  const now = useCurrentTime(5 * SECOND_MS);
  const { lastReadingAt, oldestBufferedAt } = kit;

  return (
    <Card isOutlined gap="xs">
      <Row>
        <AppText weight="semibold" style={layoutStyles.fill}>
          {lastReadingAt
            ? t('kits.lastReading', { age: formatTimeAgo(lastReadingAt, now) })
            : t('kits.noReadings')}
        </AppText>
        <KitStatePill kit={kit} />
      </Row>
      {!!oldestBufferedAt && (
        <AppText variant="detail" color="muted">
          {t('kits.backlog', { age: formatTimeAgo(oldestBufferedAt, now) })}
        </AppText>
      )}
    </Card>
  );
}
