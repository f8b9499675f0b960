import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { buildOptions } from '../../../components/common/options';
import { Sheet } from '../../../components/common/Sheet';
import { TextField } from '../../../components/common/TextField';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/validation';

interface OmissionSheetProps {
  itemLabel: string;
  onSave: (reason: string) => void;
  onClose: () => void;
}

export function OmissionSheet({ itemLabel, onSave, onClose }: OmissionSheetProps) {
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
