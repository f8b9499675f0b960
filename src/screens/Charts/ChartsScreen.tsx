import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '../../components/common/DatePickerSheet';
import { DateStrip } from '../../components/common/DateStrip';
import { MenuButton } from '../../components/common/MenuButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { TabBar } from '../../components/navigation/TabBar';
import { getCaseDate } from '../../domain/cases';
import { formatDate } from '../../domain/dates';
import { useActiveCase } from '../../hooks/useActiveCase';
import { useToday } from '../../hooks/useToday';

import { DayChartList } from './DayChartList';

export function ChartsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Only the case that is running on arrival opens, so Back stays on the list.
  const [initialCase] = useState(useActiveCase());
  const [selectedDate, setSelectedDate] = useState(initialCase && getCaseDate(initialCase));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = selectedDate ?? today;

  useEffect(() => {
    if (initialCase) {
      navigation.navigate('Chart', { chartId: initialCase.id });
    }
  }, [initialCase, navigation]);

  const header = (
    <TabHeader
      title={t('common.tabs.Charts')}
      action={
        <MenuButton
          label={t('chartList.pickDay')}
          value={formatDate(date, 'shortDay')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <DateStrip value={date} onChange={setSelectedDate} />
    </TabHeader>
  );

  return (
    <Screen header={header} footer={<TabBar />}>
      <DayChartList key={date} date={date} onPickDay={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DatePickerSheet
          title={t('chartList.pickDay')}
          value={date}
          onChange={setSelectedDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
