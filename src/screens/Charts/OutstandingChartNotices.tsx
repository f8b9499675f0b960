import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { ListRow, RowList } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { Touchable } from '../../components/common/Touchable';
import { getCaseDate } from '../../domain/cases';
import { formatDate } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import type { ScheduledCase, Schemas } from '../../domain/types';
import { colors } from '../../styles/colors';

export function OutstandingChartNotices({ unsent, withLateEntries }: Schemas['OutstandingCharts']) {
  const { t } = useTranslation();
  return (
    <>
      <CaseListNotice
        title={t('chartList.unsent', { count: unsent.length })}
        cases={unsent}
        screenName="Chart"
      />
      <CaseListNotice
        title={t('chartList.lateEntries', { count: withLateEntries.length })}
        cases={withLateEntries}
        screenName="Addenda"
      />
    </>
  );
}

interface CaseListNoticeProps {
  title: string;
  cases: ScheduledCase[];
  screenName: 'Chart' | 'Addenda';
}

function CaseListNotice({ title, cases, screenName }: CaseListNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openCase(chartId: string) {
    setIsOpen(false);
    navigation.navigate(screenName, { chartId });
  }

  if (cases.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsOpen(true)}>
        <Banner title={title} action={<ChevronRight size={18} color={colors.warning} />} />
      </Touchable>
      {isOpen && (
        <Sheet title={title} subtitle={t('chartList.oldestFirst')} onClose={() => setIsOpen(false)}>
          <RowList>
            {cases.map(item => (
              <ListRow
                key={item.id}
                title={item.patient.name}
                subtitle={joinDetails(formatDate(getCaseDate(item), 'shortDay'), item.office.name)}
                onPress={() => openCase(item.id)}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </>
  );
}
