import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { RowList } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen, ScreenContent } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { groupBy } from '../../domain/collections';
import { formatDate, type LocalDate } from '../../domain/dates';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

import { SendAllFooter } from './SendAllFooter';
import { SendAllRow } from './SendAllRow';
import { useSendAll } from './useSendAll';

export function SendAllScreen({ route }: StaticScreenProps<{ date: LocalDate }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = route.params;
  const { query, plans, resultsById, updateChoices, ...progress } = useSendAll(date);
  const plansByOffice = [...groupBy(plans, plan => plan.scheduledCase.office.name)];
  useDiscardGuard(progress.cancellationCount > 0);

  return (
    <Screen
      header={<ScreenHeader title={t('send.all.title')} subtitle={formatDate(date, 'longDay')} />}
      footer={plans.length > 0 && <SendAllFooter date={date} plans={plans} {...progress} />}
    >
      <QueryView query={query}>
        {() => (
          <ScreenContent onRefresh={query.refetch}>
            {plans.length === 0 && (
              <EmptyState
                icon={Send}
                title={t('send.all.empty.title')}
                message={t('send.all.empty.message')}
                action={
                  <Button
                    label={t('send.all.empty.action')}
                    variant="outline"
                    onPress={navigation.goBack}
                  />
                }
              />
            )}
            {plansByOffice.map(([officeName, officePlans]) => (
              <Section key={officeName} title={officeName}>
                <Card isList>
                  <RowList>
                    {officePlans.map(plan => (
                      <SendAllRow
                        key={plan.scheduledCase.id}
                        plan={plan}
                        result={resultsById[plan.scheduledCase.id] ?? {}}
                        isSending={progress.isSending}
                        onChange={changes => updateChoices(plan.scheduledCase.id, changes)}
                        onReconciled={query.refetch}
                      />
                    ))}
                  </RowList>
                </Card>
              </Section>
            ))}
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
