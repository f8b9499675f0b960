import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow, RowList } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import { ALDRETE_READY_TOTAL, getScoreTotal } from '../../../domain/chart/recoveryScores';
import { formatTime } from '../../../domain/time';
import { useChartContext } from '../chartContext';

import { ScoreSheet } from './ScoreSheet';

export function RecoveryScoresCard() {
  const { t } = useTranslation();
  const { chart, timezone, isReadOnly } = useChartContext();
  const [openScoreId, setOpenScoreId] = useState<string | null>(null);
  const lastScore = chart.recoveryScores.at(-1);
  const isReady = lastScore !== undefined && getScoreTotal(lastScore) >= ALDRETE_READY_TOTAL;

  return (
    <Card
      title={t('postop.scores.title')}
      gap="sm"
      accessory={
        lastScore && (
          <Pill
            tone={isReady ? 'success' : 'warning'}
            label={t(isReady ? 'postop.scores.ready' : 'postop.scores.notReady')}
          />
        )
      }
    >
      {lastScore ? (
        <RowList>
          {chart.recoveryScores.map(score => (
            <ListRow
              key={score.id}
              title={formatTime(score.scoredAt, timezone)}
              value={t('postop.scores.total', { total: getScoreTotal(score) })}
              onPress={isReadOnly ? undefined : () => setOpenScoreId(score.id)}
            />
          ))}
        </RowList>
      ) : (
        <AppText variant="detail" color="muted">
          {t('postop.scores.none')}
        </AppText>
      )}
      {!isReadOnly && (
        <Button
          label={t('postop.scores.add')}
          icon={Plus}
          variant="tinted"
          isCompact
          onPress={() => setOpenScoreId(generateId())}
        />
      )}
      {openScoreId !== null && (
        <ScoreSheet scoreId={openScoreId} onClose={() => setOpenScoreId(null)} />
      )}
    </Card>
  );
}
