import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';

import { CaseChartLoader } from '../../components/case/CaseChartLoader';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent, ScreenFooter } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { describeLateEdits, hasLateEntries } from '../../domain/chart/history';
import type { ScheduledCase } from '../../domain/types';
import { usePermission } from '../../hooks/useCurrentUser';
import { useStaffNames } from '../../hooks/useStaff';
import { useAddenda } from '../../hooks/useSubmissions';

import { AddendumCard } from './AddendumCard';
import { LateEntryLines } from './LateEntryLines';

export function AddendaScreen({ route }: StaticScreenProps<{ chartId: string }>) {
  const { t } = useTranslation();
  return (
    <CaseChartLoader chartId={route.params.chartId} title={t('send.addenda.title')}>
      {({ scheduledCase }) => <AddendumList scheduledCase={scheduledCase} />}
    </CaseChartLoader>
  );
}

function AddendumList({
  scheduledCase: {
    id,
    patient,
    office: { timezone },
  },
}: {
  scheduledCase: ScheduledCase;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSign = usePermission('signCharts');
  const getStaffNames = useStaffNames();
  const addendaQuery = useAddenda(id);

  const footer = (
    <ScreenFooter>
      {canSign ? (
        <Button
          label={t('send.addenda.add')}
          icon={FilePenLine}
          onPress={() => navigation.navigate('AddendumForm', { chartId: id })}
        />
      ) : (
        <AppText variant="caption" color="muted" align="center">
          {t('send.addenda.providerOnly')}
        </AppText>
      )}
    </ScreenFooter>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('send.addenda.title')} subtitle={patient.name} />}
      footer={footer}
    >
      <QueryView query={addendaQuery}>
        {({ addenda, lateEntries }) => (
          <ScreenContent onRefresh={addendaQuery.refetch}>
            {hasLateEntries(lateEntries) && (
              <Card>
                <Banner
                  title={t('send.addenda.lateTitle')}
                  message={t('send.addenda.lateMessage')}
                />
                <LateEntryLines
                  edits={describeLateEdits(lateEntries, { timezone, getStaffNames })}
                  readings={lateEntries.readings}
                  timezone={timezone}
                />
              </Card>
            )}
            {addenda.map(addendum => (
              <AddendumCard key={addendum.id} addendum={addendum} timezone={timezone} />
            ))}
            {addenda.length === 0 && !hasLateEntries(lateEntries) && (
              <EmptyState
                icon={FilePenLine}
                title={t('send.addenda.empty.title')}
                message={t('send.addenda.empty.message')}
              />
            )}
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
