import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { layoutStyles, Row } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import { hasLateEntries } from '../../domain/chart/history';
import { useStaffNames } from '../../hooks/useStaff';
import { useAddenda } from '../../hooks/useSubmissions';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';

import { useChartContext } from './chartContext';

/** The dark bar of a sent chart. It counts the addenda, because they may correct what the chart shows. */
export function SignatureBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStaffNames = useStaffNames();
  const { chart } = useChartContext();
  const { data } = useAddenda(chart.id);
  const addendumCount = data?.addenda.length ?? 0;
  const isAddendumDue = !!data && hasLateEntries(data.lateEntries);

  return (
    <Touchable onPress={() => navigation.navigate('Addenda', { chartId: chart.id }, { pop: true })}>
      <Row style={styles.bar}>
        <Lock size={14} color={colors.inverseMuted} />
        <AppText variant="caption" color="inverse" isDense style={layoutStyles.fill}>
          {t('chart.signedBy', { name: getStaffNames(chart.sentById) })}
        </AppText>
        <AppText
          variant="caption"
          weight="bold"
          color={isAddendumDue || addendumCount > 0 ? 'attentionOnDark' : 'inverseMuted'}
          isDense
        >
          {isAddendumDue
            ? t('send.addenda.late')
            : t('send.addenda.count', { count: addendumCount })}
        </AppText>
        <ChevronRight size={16} color={colors.inverseMuted} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.dark,
  },
});
