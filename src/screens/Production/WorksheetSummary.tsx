import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Stack } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { InsuranceMinimumRow } from '../../components/rates/InsuranceMinimumRow';
import type { ProductionWorksheet } from '../../domain/production';

import { SubtotalsCard } from './SubtotalsCard';

export function WorksheetSummary({ worksheet }: { worksheet: ProductionWorksheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Stack gap="md">
      {worksheet.total.chartedCount > 0 && <SubtotalsCard worksheet={worksheet} />}
      <RowGroup>
        <InsuranceMinimumRow />
        <ListRow
          title={t('production.substanceLog')}
          onPress={() => navigation.navigate('SubstanceLog')}
        />
      </RowGroup>
    </Stack>
  );
}
