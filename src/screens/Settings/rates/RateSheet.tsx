import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '../../../components/common/CheckRow';
import { Stack } from '../../../components/common/Layout';
import { buildOptions } from '../../../components/common/options';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { AmountSheet } from '../../../components/rates/AmountSheet';
import {
  type AgeBand,
  findRate,
  formatAgeBand,
  MAX_RATE_CENTS,
  type Payer,
  type Rate,
  type RateTable,
} from '../../../domain/rates';
import { useSetRate } from '../../../hooks/useRates';

const UNITS: Rate['unit'][] = ['minute', 'quarterHour'];

interface RateSheetProps {
  payer: Payer;
  band: AgeBand;
  table: RateTable;
  onClose: () => void;
}

export function RateSheet({ payer, band, table, onClose }: RateSheetProps) {
  const { t } = useTranslation();
  const setRate = useSetRate();
  const { id: payerId } = payer;
  const { minAge } = band;
  const rate = findRate(table, payerId, minAge);
  const [unit, setUnit] = useState(rate?.unit ?? 'minute');
  const [isForAllAges, setIsForAllAges] = useState(false);

  return (
    <AmountSheet
      title={payer.name}
      subtitle={isForAllAges ? t('rates.ages.all') : formatAgeBand(band)}
      label={t('rates.rate.label')}
      initialCents={rate?.amountCents}
      maxCents={MAX_RATE_CENTS}
      successMessage={t('rates.rate.saved')}
      onSave={amountCents =>
        setRate.mutateAsync({
          payerId,
          minAge: isForAllAges ? null : minAge,
          rate: { amountCents, unit },
        })
      }
      removal={
        rate && {
          title: t('rates.rate.removeTitle', {
            payer: payer.name,
            band: formatAgeBand(band).toLowerCase(),
          }),
          message: t('rates.rate.removeMessage'),
          successMessage: t('rates.rate.removed'),
          onRemove: () => setRate.mutateAsync({ payerId, minAge, rate: null }),
        }
      }
      onClose={onClose}
    >
      <Stack>
        <SegmentedControl
          label={t('rates.rate.unit')}
          options={buildOptions(UNITS, value => t(`rates.units.${value}`))}
          value={unit}
          onChange={setUnit}
        />
        {table.ageBands.length > 1 && (
          <CheckRow
            label={t('rates.rate.forAllAges')}
            isChecked={isForAllAges}
            onChange={setIsForAllAges}
          />
        )}
      </Stack>
    </AmountSheet>
  );
}
