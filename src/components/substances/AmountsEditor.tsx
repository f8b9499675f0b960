import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeRemainder } from '../../domain/substances/balance';
import { parseDraft } from '../../domain/substances/drafts';
import {
  AMOUNT_NAMES,
  type AmountName,
  type GivenAmount,
  type SubstanceDraft,
} from '../../domain/substances/types';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Keypad } from '../common/Keypad';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

import { BalanceText } from './BalanceText';

interface AmountsEditorProps {
  draft: SubstanceDraft;
  given: GivenAmount;
  error: string | undefined;
  onChange: (changes: Partial<SubstanceDraft>) => void;
}

export function AmountsEditor({ draft, given, error, onChange }: AmountsEditorProps) {
  const { t } = useTranslation();
  const [activeName, setActiveName] = useState<AmountName>('drawn');
  // The first key after selecting an amount replaces it, as it would replace selected text.
  const [isTyping, setIsTyping] = useState(false);
  const entry = parseDraft(draft);
  const remainder = computeRemainder(entry, given);
  const { unit } = draft.drug;

  function selectAmount(name: AmountName) {
    setActiveName(name);
    setIsTyping(false);
  }

  function typeAmount(text: string) {
    setIsTyping(true);
    onChange({ [activeName]: text });
  }

  function wasteRemainder() {
    selectAmount('wasted');
    onChange({ wasted: String(remainder) });
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('substances.amountsLabel')} align="stretch">
        {AMOUNT_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === activeName}
            aria-label={`${t(`substances.amounts.${name}`)}: ${entry[name]} ${unit}`}
            onPress={() => selectAmount(name)}
            style={[styles.tile, name === activeName && styles.activeTile]}
          >
            <AppText variant="caption" color={name === activeName ? 'primary' : 'muted'} isDense>
              {`${t(`substances.amounts.${name}`)}, ${unit}`}
            </AppText>
            <AppText variant="title" color={draft[name] ? 'text' : 'muted'} isDense>
              {draft[name] || '—'}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Row>
        <BalanceText draft={draft} given={given} error={error} />
        <Button
          label={t('substances.wasteRemainder')}
          variant="tinted"
          isCompact
          isDisabled={remainder === null || remainder === entry.wasted}
          onPress={wasteRemainder}
        />
      </Row>
      <Keypad value={isTyping ? draft[activeName] : ''} onChange={typeAmount} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  activeTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
