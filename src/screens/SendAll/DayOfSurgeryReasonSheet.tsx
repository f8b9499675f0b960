import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { buildOptions } from '../../components/common/options';
import { Sheet } from '../../components/common/Sheet';
import { TextField } from '../../components/common/TextField';
import { listCancellationReasons } from '../../domain/cancellationReasons';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/validation';

interface ReasonSheetProps {
  patientName: string;
  onSelect: (reason: string) => void;
  onClose: () => void;
}

export function DayOfSurgeryReasonSheet({ patientName, onSelect, onClose }: ReasonSheetProps) {
  const { t } = useTranslation();
  const [otherReason, setOtherReason] = useState('');

  function selectReason(reason: string) {
    onClose();
    onSelect(reason.trim());
  }

  return (
    <Sheet
      title={t('send.all.reasonTitle')}
      subtitle={patientName}
      footer={
        <Button
          label={t('send.all.markCancelled')}
          isDisabled={!otherReason.trim()}
          onPress={() => selectReason(otherReason)}
        />
      }
      onClose={onClose}
    >
      <ChipGroup
        label={t('send.all.reasonLabel')}
        options={buildOptions(listCancellationReasons('dayOfSurgery'))}
        selected={null}
        onSelect={selectReason}
      />
      <TextField
        label={t('send.all.otherReason')}
        onChangeText={setOtherReason}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
    </Sheet>
  );
}
