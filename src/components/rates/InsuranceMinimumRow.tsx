import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney, MAX_CENTS } from '../../domain/money';
import { useOrganization } from '../../hooks/useOrganization';
import { useSetInsuranceMinimum } from '../../hooks/useRates';
import { colors } from '../../styles/colors';
import { ListRow } from '../common/ListRow';

import { AmountSheet } from './AmountSheet';

export function InsuranceMinimumRow() {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const minimumCents = useOrganization().data?.insuranceMinimum ?? undefined;
  const setMinimum = useSetInsuranceMinimum();
  const title = t('rates.minimum.title');
  const formatMinimum = (cents: number) =>
    cents > 0 ? formatMoney(cents) : t('rates.minimum.none');

  return (
    <>
      <ListRow
        title={title}
        value={minimumCents === undefined ? undefined : formatMinimum(minimumCents)}
        trailing={<Pencil size={18} color={colors.primary} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <AmountSheet
          title={title}
          subtitle={t('rates.minimum.description')}
          label={title}
          initialCents={minimumCents}
          maxCents={MAX_CENTS}
          successMessage={t('rates.minimum.saved')}
          onSave={setMinimum.mutateAsync}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
