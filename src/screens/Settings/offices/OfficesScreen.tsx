import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { describeTimezone } from '../../../domain/timezones';
import type { Office } from '../../../domain/types';
import { useOffices } from '../../../hooks/useOffices';
import { ListScreen } from '../ListScreen';

export function OfficesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderRow({ id, name, address, timezone, isArchived }: Office) {
    return (
      <ListRow
        key={id}
        leading={
          isArchived ? <IconTile icon={Archive} tone="neutral" /> : <IconTile icon={MapPin} />
        }
        title={name}
        subtitle={`${address}\n${describeTimezone(timezone).name}`.trim()}
        onPress={() => navigation.navigate('OfficeEditor', { officeId: id })}
      />
    );
  }

  return (
    <ListScreen
      title={t('settings.links.Offices')}
      query={useOffices()}
      addLabel={t('settings.offices.add')}
      onAdd={() => navigation.navigate('OfficeEditor')}
    >
      {offices =>
        offices.length === 0 ? (
          <EmptyState
            icon={MapPin}
            title={t('settings.offices.empty.title')}
            message={t('settings.offices.empty.message')}
          />
        ) : (
          <>
            <RowGroup>{offices.filter(office => !office.isArchived).map(renderRow)}</RowGroup>
            <RowGroup title={t('settings.archived')}>
              {offices.filter(office => office.isArchived).map(renderRow)}
            </RowGroup>
          </>
        )
      }
    </ListScreen>
  );
}
