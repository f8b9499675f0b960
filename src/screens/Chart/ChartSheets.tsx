import { type ChartSheet, useChartContext } from './chartContext';
import { ChartMenuSheet } from './ChartMenuSheet';
import { DrugPickerSheet } from './drugs/DrugPickerSheet';
import { DrugSheet } from './drugs/DrugSheet';
import { EventPickerSheet } from './events/EventPickerSheet';
import { EventSheet } from './events/EventSheet';
import { EndTimeSheet } from './general/EndTimeSheet';
import { StartTimeSheet } from './general/StartTimeSheet';
import { WeightSheet } from './general/WeightSheet';
import { CellSheet } from './grid/CellSheet';
import { KitSheet } from './kit/KitSheet';
import { RejectedChangesSheet } from './sync/RejectedChangesSheet';

export function ChartSheets({ sheet }: { sheet: ChartSheet }) {
  const { closeSheet } = useChartContext();

  switch (sheet.name) {
    case 'menu':
      return <ChartMenuSheet />;
    case 'start':
      return <StartTimeSheet />;
    case 'end':
      return <EndTimeSheet />;
    case 'weight':
      return <WeightSheet onClose={closeSheet} />;
    case 'kit':
      return <KitSheet />;
    case 'drugPicker':
      return <DrugPickerSheet />;
    case 'drug':
      return <DrugSheet drugName={sheet.drugName} />;
    case 'eventPicker':
      return <EventPickerSheet />;
    case 'event':
      return <EventSheet eventId={sheet.eventId} isNew={sheet.isNew} />;
    case 'cell':
      return <CellSheet row={sheet.row} columnTime={sheet.columnTime} />;
    case 'rejectedChanges':
      return <RejectedChangesSheet />;
  }
}
