import { useNavigation } from '@react-navigation/native';
import MonitorDot from 'lucide-react-native/icons/monitor-dot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { IconTile } from '../../components/common/IconTile';
import { ListRow, RowList } from '../../components/common/ListRow';
import { KitStatePill } from '../../components/kit/KitStatePill';
import { joinDetails } from '../../domain/text';
import type { Kit } from '../../domain/types';
import { useKits } from '../../hooks/useKits';
import { useOffices } from '../../hooks/useOffices';
import { ListScreen } from '../Settings/ListScreen';

import { KitActionsSheet } from './KitActionsSheet';
import { type IssuedToken, KitTokenView } from './KitTokenView';

export function KitsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kitsQuery = useKits();
  const offices = useOffices().data;
  const [selectedKitId, setSelectedKitId] = useState<string | null>(null);
  const [issuedToken, setIssuedToken] = useState<IssuedToken | null>(null);
  const selectedKit = kitsQuery.data?.find(kit => kit.id === selectedKitId);

  function describeKit({ officeId, openSession }: Kit): string {
    return joinDetails(
      offices?.find(office => office.id === officeId)?.name,
      openSession && t('kits.settings.inUse'),
    );
  }

  if (issuedToken) {
    return <KitTokenView issuedToken={issuedToken} onDone={() => setIssuedToken(null)} />;
  }
  return (
    <>
      <ListScreen
        title={t('kits.settings.title')}
        query={kitsQuery}
        addLabel={t('kits.settings.add')}
        onAdd={() => navigation.navigate('KitEditor', {})}
      >
        {kits =>
          kits.length === 0 ? (
            <EmptyState
              icon={MonitorDot}
              title={t('kits.list.empty')}
              message={t('kits.settings.emptyDetail')}
            />
          ) : (
            <Card isList>
              <RowList>
                {kits.map(kit => (
                  <ListRow
                    key={kit.id}
                    leading={<IconTile icon={MonitorDot} />}
                    title={kit.name}
                    subtitle={describeKit(kit)}
                    trailing={<KitStatePill kit={kit} />}
                    onPress={() => setSelectedKitId(kit.id)}
                  />
                ))}
              </RowList>
            </Card>
          )
        }
      </ListScreen>
      {selectedKit && (
        <KitActionsSheet
          kit={selectedKit}
          subtitle={describeKit(selectedKit)}
          onTokenIssued={setIssuedToken}
          onClose={() => setSelectedKitId(null)}
        />
      )}
    </>
  );
}
