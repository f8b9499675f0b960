import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Keypad, KeypadDisplay } from './Keypad';
import { Sheet } from './Sheet';

interface NumberSheetProps {
  title: string;
  subtitle?: string;
  unit: string;
  /** Shown as a placeholder, and saved if nothing is typed. */
  initialValue: number | null;
  minimum: number;
  maximum: number;
  describeValue?: (value: number) => string;
  onSave: (value: number) => void;
  onClose: () => void;
}

export function NumberSheet({
  unit,
  initialValue,
  minimum,
  maximum,
  describeValue,
  onSave,
  ...sheetProps
}: NumberSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = text === '' ? (initialValue ?? NaN) : Number(text.replace(',', '.'));
  const isValid = value >= minimum && value <= maximum;
  const rangeText = t('common.numberRange', { minimum, maximum, unit });

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={isValid ? t('common.saveValue', { value, unit }) : t('common.save')}
          onPress={() => (isValid ? onSave(value) : setIsSubmitted(true))}
        />
      }
    >
      <KeypadDisplay
        label={sheetProps.title}
        isLabelHidden
        isActive
        unit={unit}
        value={text}
        placeholder={String(initialValue ?? '')}
        onChangeText={setText}
        hint={isValid && describeValue ? describeValue(value) : rangeText}
        error={isSubmitted && !isValid ? rangeText : undefined}
      />
      <Keypad value={text} onChange={setText} />
    </Sheet>
  );
}
