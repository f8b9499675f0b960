import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCancellationReasons } from '../../domain/cancellationReasons';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/validation';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { Row } from '../common/Layout';
import { buildOptions } from '../common/options';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface CancellationSheetProps {
  patientName: string;
  isSaving: boolean;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

export function CancellationSheet({
  patientName,
  isSaving,
  onConfirm,
  onClose,
}: CancellationSheetProps) {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<string | null>(null);
  const [typedReason, setTypedReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = selectedReason ?? typedReason.trim();

  function submitReason() {
    setIsSubmitted(true);
    if (reason) {
      onConfirm(reason);
    }
  }

  function changeTypedReason(text: string) {
    setSelectedReason(null);
    setTypedReason(text);
  }

  return (
    <Sheet
      title={t('cases.cancellation.title')}
      subtitle={patientName}
      onClose={onClose}
      footer={
        <Row>
          <Button label={t('cases.cancellation.keep')} variant="outline" onPress={onClose} />
          <Button
            label={t('cases.cancellation.title')}
            variant="danger"
            fill
            isLoading={isSaving}
            onPress={submitReason}
          />
        </Row>
      }
    >
      <ChipGroup
        label={t('cases.cancellation.reason')}
        options={buildOptions(listCancellationReasons('appointment'))}
        selected={selectedReason}
        onSelect={setSelectedReason}
      />
      <TextField
        label={t('cases.cancellation.otherReason')}
        value={selectedReason ? '' : typedReason}
        onChangeText={changeTypedReason}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        error={isSubmitted && !reason ? t('cases.cancellation.reasonRequired') : undefined}
      />
    </Sheet>
  );
}
