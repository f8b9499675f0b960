import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SettingSheet } from '../../../components/rates/SettingSheet';
import {
  type AgeBand,
  findMinAgeError,
  formatAgeBand,
  MAX_BAND_COUNT,
} from '../../../domain/rates';
import { useAddAgeBand, useMoveAgeBand, useRemoveAgeBand } from '../../../hooks/useRates';
import { colors } from '../../../styles/colors';

interface BandEdit {
  /** The bands when the sheet opened, so that a refetch does not invalidate a repeated save. */
  bands: AgeBand[];
  /** Undefined for a new band. */
  band?: AgeBand;
}

export function AgeBandList({ bands }: { bands: AgeBand[] }) {
  const { t } = useTranslation();
  const [edit, setEdit] = useState<BandEdit>();

  return (
    <>
      <RowGroup title={t('rates.bands.title')}>
        {bands.map(band => (
          <ListRow
            key={band.minAge}
            title={formatAgeBand(band)}
            subtitle={t('rates.bands.start', { count: band.minAge })}
            onPress={band.minAge > 0 ? () => setEdit({ bands, band }) : undefined}
          />
        ))}
        {bands.length < MAX_BAND_COUNT && (
          <ListRow
            title={t('rates.bands.add')}
            titleColor="primary"
            trailing={<Plus size={20} color={colors.primary} />}
            onPress={() => setEdit({ bands })}
          />
        )}
      </RowGroup>
      {edit && <AgeBandSheet {...edit} onClose={() => setEdit(undefined)} />}
    </>
  );
}

function AgeBandSheet({ bands, band, onClose }: BandEdit & { onClose: () => void }) {
  const { t } = useTranslation();
  const addBand = useAddAgeBand();
  const moveBand = useMoveAgeBand();
  const removeBand = useRemoveAgeBand();

  return (
    <SettingSheet
      title={band ? formatAgeBand(band) : t('rates.bands.add')}
      subtitle={t(band ? 'rates.bands.editHint' : 'rates.bands.addHint')}
      label={t('rates.bands.minAge')}
      unit={t('rates.bands.unit')}
      initialText={band ? String(band.minAge) : ''}
      findError={text => findMinAgeError(text, bands, band)}
      successMessage={t('rates.bands.saved')}
      onSave={text =>
        band
          ? moveBand.mutateAsync({ minAge: band.minAge, newMinAge: Number(text) })
          : addBand.mutateAsync(Number(text))
      }
      removal={
        band && {
          title: t('rates.bands.removeTitle'),
          message: t('rates.bands.removeMessage'),
          successMessage: t('rates.bands.removed'),
          onRemove: () => removeBand.mutateAsync(band.minAge),
        }
      }
      onClose={onClose}
    />
  );
}
