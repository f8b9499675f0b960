import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { CheckRow } from '../../../components/common/CheckRow';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Row, Stack } from '../../../components/common/Layout';
import { RowList } from '../../../components/common/ListRow';
import { buildOptions } from '../../../components/common/options';
import { Pill } from '../../../components/common/Pill';
import { Sheet } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import type { Chart } from '../../../domain/chart/types';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';
import { useChartContext } from '../chartContext';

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

interface OmissionSheetProps {
  itemLabel: string;
  onSave: (reason: string) => void;
  onClose: () => void;
}

function OmissionSheet({ itemLabel, onSave, onClose }: OmissionSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  return (
    <Sheet
      title={t('preop.checklist.omitTitle')}
      subtitle={itemLabel}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={reason.trim() === ''}
          onPress={() => onSave(reason.trim())}
        />
      }
    >
      <ChipGroup
        label={t('preop.checklist.commonReasons')}
        isLabelHidden
        options={buildOptions(t('preop.checklist.reasons', { returnObjects: true }))}
        selected={reason}
        onSelect={setReason}
      />
      <TextField
        label={t('preop.checklist.reason')}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
    </Sheet>
  );
}
