import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { CheckRow } from '../../../components/common/CheckRow';
import { Row, Stack } from '../../../components/common/Layout';
import { RowList } from '../../../components/common/ListRow';
import { Pill } from '../../../components/common/Pill';
import type { Chart } from '../../../domain/chart/types';
import { useChartContext } from '../chartContext';

import { OmissionSheet } from './OmissionSheet';

export function ChecklistCard() {
  const { t } = useTranslation();
  const { chart, isReadOnly, updateFields } = useChartContext();
  const [omittedItem, setOmittedItem] = useState<{ item: string; label: string } | null>(null);
  const items = Object.entries(t('preop.checklist.items', { returnObjects: true }));
  const answeredCount = items.filter(([item]) => chart.checklist[item]).length;

  function saveAnswer(item: string, answer: Chart['checklist'][string]) {
    updateFields({ checklist: { [item]: answer } });
    setOmittedItem(null);
  }

  return (
    <Card
      title={t('chart.fields.checklist')}
      gap="xs"
      accessory={
        <Pill
          tone={answeredCount === items.length ? 'success' : 'neutral'}
          label={t('preop.checklist.progress', { answeredCount, itemCount: items.length })}
        />
      }
    >
      <RowList>
        {items.map(([item, label]) => {
          const answer = chart.checklist[item];
          return (
            <Row key={item}>
              <Stack fill>
                <CheckRow
                  label={label}
                  description={
                    answer?.omissionReason &&
                    t('preop.checklist.omitted', { reason: answer.omissionReason })
                  }
                  isChecked={answer?.isDone === true}
                  isDisabled={isReadOnly}
                  onChange={isDone =>
                    saveAnswer(item, isDone ? { isDone, omissionReason: '' } : null)
                  }
                />
              </Stack>
              {!answer && !isReadOnly && (
                <Button
                  label={t('preop.checklist.omit')}
                  accessibilityLabel={`${t('preop.checklist.omit')}: ${label}`}
                  variant="link"
                  isCompact
                  onPress={() => setOmittedItem({ item, label })}
                />
              )}
            </Row>
          );
        })}
      </RowList>
      {omittedItem && (
        <OmissionSheet
          itemLabel={omittedItem.label}
          onSave={omissionReason => saveAnswer(omittedItem.item, { isDone: false, omissionReason })}
          onClose={() => setOmittedItem(null)}
        />
      )}
    </Card>
  );
}
