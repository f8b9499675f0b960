import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/common/ListRow';
import { getSessionInterval } from '../../../domain/kits';
import { joinDetails } from '../../../domain/text';
import { useKits, useKitSessions } from '../../../hooks/useKits';
import { useChartContext } from '../chartContext';

import { KitSection } from './KitSection';
import type { SessionDraft } from './SessionEditorPanel';
import { formatSessionTimes } from './sessionText';

export function SessionList({ onEdit }: { onEdit: (draft: SessionDraft) => void }) {
  const { t } = useTranslation();
  const { chart, timezone } = useChartContext();
  const kits = useKits().data;
  const sessions = useKitSessions(chart.id).filter(
    session => session.startedAt !== session.endedAt,
  );

  return (
    <KitSection title={t('kits.sessions.title')}>
      {sessions.map(session => (
        <ListRow
          key={session.id}
          title={kits?.find(kit => kit.id === session.kitId)?.name ?? t('kits.title')}
          subtitle={joinDetails(session.deviceName, formatSessionTimes(session, timezone))}
          value={t('kits.sessions.adjust')}
          onPress={() =>
            onEdit({
              id: session.id,
              kitId: session.kitId,
              interval: getSessionInterval(session),
              isNew: false,
            })
          }
        />
      ))}
    </KitSection>
  );
}
