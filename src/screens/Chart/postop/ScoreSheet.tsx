import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Row } from '../../../components/common/Layout';
import { buildOptions } from '../../../components/common/options';
import { Sheet } from '../../../components/common/Sheet';
import {
  ALDRETE_ITEMS,
  type AldreteAnswers,
  getScoreTotal,
  isScoreComplete,
} from '../../../domain/chart/recoveryScores';
import type { ChartEdit } from '../../../domain/chart/types';
import { toIsoString, toMilliseconds } from '../../../domain/time';
import { useToast } from '../../../hooks/useToast';
import { useChartContext } from '../chartContext';
import { EntryTimeField } from '../fields/EntryTimeField';
import { useEntryTime } from '../useEntryTime';

const POINTS = [0, 1, 2] as const;

export function ScoreSheet({ scoreId, onClose }: { scoreId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { chart, editChart } = useChartContext();
  const { getDefaultTime } = useEntryTime();
  const savedScore = chart.recoveryScores.find(({ id }) => id === scoreId);
  const [answers, setAnswers] = useState<Partial<AldreteAnswers>>(savedScore ?? {});
  const [time, setTime] = useState(savedScore ? toMilliseconds(savedScore.scoredAt) : null);

  const entry = isScoreComplete(answers)
    ? { ...answers, id: scoreId, scoredAt: toIsoString(time ?? getDefaultTime()) }
    : null;
  const deleteEdit: ChartEdit = { type: 'deleteRecoveryScore', entryId: scoreId };

  function applyEdit(edit: ChartEdit, message: string) {
    editChart(edit);
    showToast({
      message,
      onUndo: () =>
        editChart(savedScore ? { type: 'upsertRecoveryScore', entry: savedScore } : deleteEdit),
    });
    onClose();
  }

  return (
    <Sheet
      title={t('postop.scores.sheetTitle')}
      onClose={onClose}
      footer={
        <Row>
          {savedScore && (
            <Button
              label={t('common.delete')}
              variant="dangerTinted"
              onPress={() => applyEdit(deleteEdit, t('postop.scores.removed'))}
            />
          )}
          <Button
            label={
              entry
                ? t('postop.scores.save', { total: getScoreTotal(entry) })
                : t('postop.scores.incomplete')
            }
            fill
            isDisabled={entry === null}
            onPress={() =>
              entry && applyEdit({ type: 'upsertRecoveryScore', entry }, t('postop.scores.charted'))
            }
          />
        </Row>
      }
    >
      <EntryTimeField label={t('postop.scores.time')} value={time} onChange={setTime} />
      {ALDRETE_ITEMS.map(item => (
        <ChipGroup
          key={item}
          label={t(`postop.aldrete.${item}.label`)}
          options={buildOptions(
            POINTS,
            points => `${points}\n${t(`postop.aldrete.${item}.${points}`)}`,
          )}
          selected={answers[item] ?? null}
          onSelect={points => setAnswers({ ...answers, [item]: points })}
          isJustified
        />
      ))}
    </Sheet>
  );
}
