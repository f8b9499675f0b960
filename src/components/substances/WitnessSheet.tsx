import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubstanceEntry } from '../../domain/substances/types';
import { isSameName } from '../../domain/substances/witness';
import { MAX_NAME_LENGTH } from '../../domain/validation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStaff } from '../../hooks/useStaff';
import { Button } from '../common/Button';
import { OptionSheet } from '../common/OptionSheet';
import { TextField } from '../common/TextField';

type Witness = Pick<SubstanceEntry, 'witnessId' | 'witnessName'>;

interface WitnessSheetProps {
  witness: Witness;
  onChange: (witness: Witness) => void;
  onClose: () => void;
}

export function WitnessSheet({ witness, onChange, onClose }: WitnessSheetProps) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const colleagues = (useStaff().data ?? []).filter(
    user => user.isActive && user.id !== currentUser.id,
  );
  const options = colleagues.map(user => ({
    value: user.id,
    label: user.displayName,
    description: t(`common.roles.${user.role}`),
  }));
  const noWitnessOption = { value: '', label: t('substances.problems.noWitness') };

  function selectColleague(userId: string) {
    const colleague = colleagues.find(user => user.id === userId);
    onChange({ witnessId: colleague?.id ?? null, witnessName: colleague?.displayName ?? null });
  }

  function submitName(witnessName: string) {
    onClose();
    onChange({ witnessId: null, witnessName });
  }

  return (
    <OptionSheet
      title={t('substances.witness.title')}
      subtitle={t('substances.witness.hint')}
      options={witness.witnessName ? [...options, noWitnessOption] : options}
      selected={witness.witnessId}
      onSelect={selectColleague}
      onClose={onClose}
    >
      <WitnessNameField
        initialName={witness.witnessId ? '' : (witness.witnessName ?? '')}
        onSubmit={submitName}
      />
    </OptionSheet>
  );
}

interface WitnessNameFieldProps {
  initialName: string;
  onSubmit: (name: string) => void;
}

function WitnessNameField({ initialName, onSubmit }: WitnessNameFieldProps) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const [text, setText] = useState(initialName);
  const name = text.trim().replace(/\s+/g, ' ');
  const isRecorder = isSameName(name, displayName);
  const isValid = name !== '' && !isRecorder;

  return (
    <>
      <TextField
        label={t('substances.witness.typedName')}
        placeholder={t('substances.witness.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isValid && onSubmit(name)}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        error={isRecorder ? t('substances.errors.witnessIsRecorder') : undefined}
      />
      {isValid && <Button label={t('substances.witness.useName')} onPress={() => onSubmit(name)} />}
    </>
  );
}
