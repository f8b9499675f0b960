import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { ScreenLoader } from '../../../components/common/ScreenLoader';
import { InsuranceMinimumRow } from '../../../components/rates/InsuranceMinimumRow';
import { usePayers } from '../../../hooks/usePayers';
import { useRateTable } from '../../../hooks/useRates';
import { ListScreen } from '../ListScreen';

import { AgeBandList } from './AgeBandList';
import { PayerCard } from './PayerCard';

export function RatesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payersQuery = usePayers();
  const tableQuery = useRateTable();
  const title = t('rates.title');
  const openEditor = (payerId?: string) => navigation.navigate('PayerEditor', { payerId });

  return (
    <ScreenLoader title={title} query={tableQuery}>
      {table => (
        <ListScreen
          title={title}
          query={payersQuery}
          addLabel={t('rates.payers.add')}
          onAdd={openEditor}
          onRefresh={() => Promise.all([payersQuery.refetch(), tableQuery.refetch()])}
        >
          {payers => (
            <>
              <AppText variant="detail" color="muted">
                {t('rates.introduction')}
              </AppText>
              {payers
                .filter(payer => !payer.isArchived)
                .map(payer => (
                  <PayerCard
                    key={payer.id}
                    payer={payer}
                    table={table}
                    onEdit={() => openEditor(payer.id)}
                  />
                ))}
              <RowGroup>
                <InsuranceMinimumRow />
              </RowGroup>
              <AgeBandList bands={table.ageBands} />
              <RowGroup title={t('rates.payers.archived')}>
                {payers
                  .filter(payer => payer.isArchived)
                  .map(({ id, name }) => (
                    <ListRow
                      key={id}
                      title={name}
                      titleColor="muted"
                      onPress={() => openEditor(id)}
                    />
                  ))}
              </RowGroup>
            </>
          )}
        </ListScreen>
      )}
    </ScreenLoader>
  );
}
