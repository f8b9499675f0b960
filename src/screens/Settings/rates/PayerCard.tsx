import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { MissingRatePill } from '../../../components/rates/MissingRatePill';
import {
  type AgeBand,
  findRate,
  formatAgeBand,
  formatRate,
  type Payer,
  type RateTable,
} from '../../../domain/rates';
import { colors } from '../../../styles/colors';

import { RateSheet } from './RateSheet';

interface PayerCardProps {
  payer: Payer;
  table: RateTable;
  onEdit: () => void;
}

export function PayerCard({ payer, table, onEdit }: PayerCardProps) {
  const { t } = useTranslation();
  const [editedBand, setEditedBand] = useState<AgeBand>();
  const isInsurance = payer.kind === 'insurance';

  function renderRateRow(band: AgeBand) {
    const rate = findRate(table, payer.id, band.minAge);
    return (
      <ListRow
        key={band.minAge}
        title={formatAgeBand(band)}
        titleColor="muted"
        value={rate && formatRate(rate)}
        trailing={
          <>
            {!rate && <MissingRatePill />}
            <Pencil size={18} color={colors.primary} />
          </>
        }
        onPress={() => setEditedBand(band)}
      />
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <IconTile
              icon={isInsurance ? ShieldCheck : Wallet}
              tone={isInsurance ? 'info' : 'primary'}
            />
          }
          title={payer.name}
          subtitle={t(payer.canBillOverage ? 'rates.payers.overageOn' : 'rates.payers.overageOff')}
          onPress={onEdit}
        />
        {table.ageBands.map(renderRateRow)}
      </RowGroup>
      {editedBand && (
        <RateSheet
          payer={payer}
          band={editedBand}
          table={table}
          onClose={() => setEditedBand(undefined)}
        />
      )}
    </>
  );
}
