import { useTranslation } from 'react-i18next';

import { formatMoney, parseMoney } from '../../domain/money';

import { SettingSheet, type SettingSheetProps } from './SettingSheet';

interface AmountSheetProps extends Omit<
  SettingSheetProps,
  'unit' | 'initialText' | 'findError' | 'onSave'
> {
  initialCents: number | undefined;
  maxCents: number;
  onSave: (cents: number) => Promise<unknown>;
}

export function AmountSheet({ initialCents, maxCents, onSave, ...sheetProps }: AmountSheetProps) {
  const { t } = useTranslation();
  const parseCents = (text: string) => parseMoney(text) ?? NaN;
  const errorMessage = t('rates.invalidAmount', { maximum: formatMoney(maxCents) });
  return (
    <SettingSheet
      {...sheetProps}
      unit={t('rates.dollars')}
      initialText={initialCents === undefined ? '' : (initialCents / 100).toFixed(2)}
      findError={text => (parseCents(text) <= maxCents ? undefined : errorMessage)}
      onSave={text => onSave(parseCents(text))}
    />
  );
}
