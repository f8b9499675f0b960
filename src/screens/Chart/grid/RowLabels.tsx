import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { VITAL_ROWS } from '../../../domain/chart/cells';
import { summarizeDoses } from '../../../domain/chart/doseText';
import type { DrugRow } from '../../../domain/chart/drugRows';
import type { GraphScale } from '../../../domain/chart/graphScale';
import { drugColors, vitalColors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';
import { useDoseContext } from '../drugs/useDoseContext';
import { StageSwipeArea } from '../StageSwipeArea';

import { getGraphY, type GridLayout, gridStyles } from './gridLayout';

const LABEL_WIDTH_PER_CHARACTER = 9;

interface RowLabelsProps {
  drugRows: DrugRow[];
  layout: GridLayout;
  scale: GraphScale;
}

export function RowLabels({
  drugRows,
  layout: { labelWidth, graphHeight },
  scale,
}: RowLabelsProps) {
  const { t } = useTranslation();
  const { openSheet } = useChartContext();
  const doseContext = useDoseContext();
  const maxFullSizeLength = labelWidth / LABEL_WIDTH_PER_CHARACTER;

  return (
    <StageSwipeArea stage="intraop" style={{ width: labelWidth }}>
      <View aria-hidden style={{ height: graphHeight }}>
        {scale.ticks.map(tick => (
          <AppText
            key={tick}
            variant="caption"
            color="muted"
            isDense
            style={[styles.tick, { top: getGraphY(tick, scale, graphHeight) }]}
          >
            {tick}
          </AppText>
        ))}
      </View>
      {VITAL_ROWS.map(row => (
        <View key={row} style={[gridStyles.cell, styles.label]}>
          <AppText variant="label" isDense style={{ color: vitalColors[row].onLight }}>
            {t(`vitals.rows.${row}`)}
          </AppText>
        </View>
      ))}
      {drugRows.map(({ name, category, entries }, index) => (
        <Touchable
          key={name}
          onPress={() => openSheet({ name: 'drug', drugName: name })}
          style={[gridStyles.cell, index === 0 && gridStyles.groupStart, styles.label]}
        >
          <View style={[styles.drugMark, { backgroundColor: drugColors[category].mark }]} />
          <AppText
            variant={name.length > maxFullSizeLength ? 'caption' : 'label'}
            weight="bold"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            maxFontSizeMultiplier={1}
          >
            {name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1} isDense style={styles.total}>
            {summarizeDoses(entries, doseContext)}
          </AppText>
        </Touchable>
      ))}
      <View style={[gridStyles.cell, gridStyles.groupStart, styles.label]}>
        <AppText variant="label" isDense>
          {t('events.title')}
        </AppText>
      </View>
    </StageSwipeArea>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', right: spacing.sm, marginTop: -9 },
  label: { alignItems: 'stretch', paddingLeft: spacing.md - 2 },
  drugMark: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    width: 5,
    borderTopRightRadius: radii.field,
    borderBottomRightRadius: radii.field,
  },
  total: { marginTop: -3 },
});
