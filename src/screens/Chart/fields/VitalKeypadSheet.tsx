import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/Field';
import { Keypad, KeypadDisplay } from '../../../components/common/Keypad';
import { Row, Stack } from '../../../components/common/Layout';
import { Sheet } from '../../../components/common/Sheet';
import { canHoldFlag, type KindContent, parseRowInput } from '../../../domain/chart/cellInput';
import { getRowKinds, type VitalRow } from '../../../domain/chart/cells';
import type { VitalKind } from '../../../domain/chart/types';

interface VitalKeypadSheetProps {
  title: string;
  row: VitalRow;
  /** Offers "+" and "SV" for the kinds that take them. */
  canEnterFlags?: boolean;
  getPlaceholder: (kind: VitalKind) => string;
  secondaryAction?: ReactNode;
  onSave: (values: KindContent[]) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Takes one vital sign, or both numbers of a blood pressure, on the app's keypad. */
export function VitalKeypadSheet({
  title,
  row,
  canEnterFlags,
  getPlaceholder,
  secondaryAction,
  onSave,
  onClose,
  children,
}: VitalKeypadSheetProps) {
  const { t } = useTranslation();
  const kinds = getRowKinds(row);
  const [activeKind, setActiveKind] = useState(kinds[0]);
  const [texts, setTexts] = useState<Partial<Record<VitalKind, string>>>({});
  const [error, setError] = useState<string>();

  function changeText(kind: VitalKind, text: string) {
    setTexts({ ...texts, [kind]: text });
    setError(undefined);
  }

  function submitTexts() {
    const result = parseRowInput(kinds, texts);
    setError(result.error);
    if (result.values) {
      onSave(result.values);
    }
  }

  function listExtraKeys() {
    if (row === 'bp') {
      return [{ label: '/', onPress: () => setActiveKind(activeKind === 'sbp' ? 'dbp' : 'sbp') }];
    }
    const flagLabels = canEnterFlags && canHoldFlag(activeKind) ? ['+', 'SV'] : [];
    return flagLabels.map(label => ({ label, onPress: () => changeText(activeKind, label) }));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Row>
          {secondaryAction}
          <Button
            label={t('common.save')}
            fill
            isDisabled={!kinds.some(kind => texts[kind])}
            onPress={submitTexts}
          />
        </Row>
      }
    >
      {children}
      <Row>
        {kinds.map(kind => (
          <Stack key={kind} fill>
            <KeypadDisplay
              label={t(`vitals.names.${kind}`)}
              isLabelHidden={kinds.length === 1}
              unit={t(`vitals.units.${kind}`)}
              value={texts[kind] ?? ''}
              placeholder={getPlaceholder(kind)}
              isActive={kind === activeKind}
              onFocus={() => setActiveKind(kind)}
              onChangeText={text => changeText(kind, text)}
              onSubmitEditing={submitTexts}
            />
          </Stack>
        ))}
      </Row>
      {error !== undefined && <FieldError message={error} />}
      <Keypad
        value={texts[activeKind] ?? ''}
        onChange={text => changeText(activeKind, text)}
        extraKeys={listExtraKeys()}
      />
    </Sheet>
  );
}
