import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ConfirmationOptions, useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { Keypad, KeypadDisplay } from '../common/Keypad';
import { Row } from '../common/Layout';
import { SaveErrorBanner } from '../common/SaveErrorBanner';
import { Sheet } from '../common/Sheet';

type SendRequest = () => Promise<unknown>;

interface Removal extends Pick<ConfirmationOptions, 'title' | 'message'> {
  successMessage: string;
  onRemove: SendRequest;
}

export interface SettingSheetProps {
  title: string;
  subtitle: string;
  label: string;
  unit: string;
  /** Shown as a placeholder, and saved if nothing is typed. */
  initialText: string;
  findError: (text: string) => string | undefined;
  successMessage: string;
  onSave: (text: string) => Promise<unknown>;
  removal?: Removal;
  onClose: () => void;
  /** Shown above the number. */
  children?: ReactNode;
}

/** Edits one number on the server. A failed request shows its reason and keeps what was typed. */
export function SettingSheet({
  label,
  unit,
  initialText,
  findError,
  successMessage,
  onSave,
  removal,
  children,
  ...sheetProps
}: SettingSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState<string>();
  const mutation = useMutation({ mutationFn: (sendRequest: SendRequest) => sendRequest() });

  function changeText(text: string) {
    setTypedText(text);
    setError(undefined);
  }

  function submitRequest(sendRequest: SendRequest, message: string) {
    mutation.mutate(sendRequest, {
      onSuccess() {
        sheetProps.onClose();
        showToast({ message });
      },
    });
  }

  function saveText() {
    const text = typedText || initialText;
    const textError = findError(text);
    setError(textError);
    if (!textError) {
      submitRequest(() => onSave(text), successMessage);
    }
  }

  async function confirmRemoval({ onRemove, successMessage: message, ...question }: Removal) {
    if (
      await requestConfirmation({
        ...question,
        confirmLabel: t('rates.remove'),
        isDestructive: true,
      })
    ) {
      submitRequest(onRemove, message);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {mutation.isError && <SaveErrorBanner error={mutation.error} />}
          <Row>
            {removal && (
              <Button
                label={t('rates.remove')}
                variant="dangerTinted"
                isDisabled={mutation.isPending}
                onPress={() => confirmRemoval(removal)}
              />
            )}
            <Button
              label={t('common.save')}
              fill
              isLoading={mutation.isPending}
              onPress={saveText}
            />
          </Row>
        </>
      }
    >
      {children}
      <KeypadDisplay
        isActive
        isLabelHidden
        label={label}
        placeholder={initialText}
        value={typedText}
        unit={unit}
        error={error}
        onChangeText={changeText}
      />
      <Keypad value={typedText} onChange={changeText} />
    </Sheet>
  );
}
