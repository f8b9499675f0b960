import { useState } from 'react';

import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TabBar } from '../../components/navigation/TabBar';
import { createDateRange, isSingleDay } from '../../domain/dateRange';
import type { ProductionFilter } from '../../domain/production';
import { useProduction } from '../../hooks/useProduction';
import { useToday } from '../../hooks/useToday';

import { ProductionHeader } from './ProductionHeader';
import { Worksheet } from './Worksheet';
import { WorksheetSkeleton } from './WorksheetSkeleton';

export function ProductionScreen() {
  const [selection, setSelection] = useState<Partial<ProductionFilter>>({});
  const filter = { ...createDateRange(useToday()), ...selection };
  const productionQuery = useProduction(filter);

  return (
    <Screen
      header={
        <ProductionHeader
          filter={filter}
          onChange={changes => setSelection({ ...selection, ...changes })}
        />
      }
      footer={<TabBar />}
    >
      <QueryView query={productionQuery} skeleton={<WorksheetSkeleton />}>
        {worksheet => (
          <Worksheet
            // Another filter starts at the top of the list.
            key={JSON.stringify(filter)}
            worksheet={worksheet}
            isRange={!isSingleDay(filter)}
            onRefresh={productionQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
