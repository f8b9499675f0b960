import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import type { AuditFilter } from '../../domain/auditLog';
import { getDeviceTimezone } from '../../domain/dates';
import { describeTimezone } from '../../domain/timezones';
import { useAuditEvents } from '../../hooks/useAuditEvents';

import { AuditEventRow } from './AuditEventRow';
import { AuditFilterBar } from './AuditFilterBar';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AuditFilter>({});
  // An event belongs to no office, so it has no time zone of its own.
  const timezone = getDeviceTimezone();
  const eventsQuery = useAuditEvents(filter, timezone);

  const emptyState = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title={t('security.audit.noMatches.title')}
      message={t('security.audit.noMatches.message')}
      action={<Button label={t('security.audit.noMatches.action')} onPress={() => setFilter({})} />}
    />
  ) : (
    <EmptyState
      icon={ScrollText}
      title={t('security.audit.empty.title')}
      message={t('security.audit.empty.message')}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.links.AuditLog')}
          subtitle={t('security.audit.timezone', { name: describeTimezone(timezone).name })}
        />
      }
    >
      <AuditFilterBar filter={filter} onChange={changes => setFilter({ ...filter, ...changes })} />
      <PagedList
        query={eventsQuery}
        renderRow={event => <AuditEventRow event={event} timezone={timezone} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
