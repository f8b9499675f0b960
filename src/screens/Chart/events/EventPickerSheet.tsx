import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Droplet from 'lucide-react-native/icons/droplet';
import EyeClosed from 'lucide-react-native/icons/eye-closed';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/common/Sheet';
import { Tile, TileGrid } from '../../../components/common/TileGrid';
import type { EventKind } from '../../../domain/chart/events';
import { colors } from '../../../styles/colors';
import { useChartContext } from '../chartContext';

import { EventList } from './EventList';
import { useAddEvent } from './useAddEvent';

const EVENT_ICONS: [EventKind, LucideIcon][] = [
  ['timeOut', Hand],
  ['ivPlaced', Droplet],
  ['airwayPlaced', Wind],
  ['eyesProtected', EyeClosed],
  ['throatPackIn', ArrowDownToLine],
  ['throatPackOut', ArrowUpFromLine],
  ['procedureStart', Play],
  ['procedureEnd', Square],
  ['airwayRemoved', CircleOff],
  ['complication', TriangleAlert],
  ['note', Pencil],
];

export function EventPickerSheet() {
  const { t } = useTranslation();
  const { chart, isReadOnly, closeSheet } = useChartContext();
  const addEvent = useAddEvent();
  const emptyText = chart.events.length === 0 ? t('events.none') : undefined;

  return (
    <Sheet
      title={t('events.title')}
      subtitle={isReadOnly ? emptyText : t('events.pickerHint')}
      onClose={closeSheet}
    >
      {!isReadOnly && (
        <TileGrid>
          {EVENT_ICONS.map(([kind, Icon]) => (
            <Tile
              key={kind}
              leading={<Icon size={20} color={colors.primary} />}
              title={t(`events.kinds.${kind}`)}
              onPress={() => addEvent(kind)}
            />
          ))}
        </TileGrid>
      )}
      <EventList title={t('events.chartedList')} />
    </Sheet>
  );
}
