import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import type { DrugCell } from '../../../domain/chart/gridColumns';
import { drugColors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/metrics';
import { t } from '../../../translations';

import { gridStyles } from './gridLayout';

interface DrugCellViewProps {
  drugCell: DrugCell;
  timeLabel: string;
  isFirst: boolean;
  onPress: () => void;
}

export function DrugCellView({
  drugCell: { name, category, bolus, isStacked },
  timeLabel,
  isFirst,
  onPress,
}: DrugCellViewProps) {
  return (
    <Touchable
      aria-label={t('vitals.cellLabel', {
        name,
        time: timeLabel,
        value: bolus?.text ?? t('vitals.empty'),
      })}
      onPress={onPress}
      style={[gridStyles.cell, isFirst && gridStyles.groupStart, isStacked && styles.aboveInfusion]}
    >
      {bolus && (
        <View
          style={[
            styles.bolus,
            isStacked && styles.shortBolus,
            { backgroundColor: drugColors[category].fill },
            !bolus.isConfirmed && gridStyles.unconfirmedDose,
          ]}
        >
          <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
            {bolus.text}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  aboveInfusion: { justifyContent: 'flex-start', paddingTop: 2 },
  bolus: {
    minWidth: 38,
    maxWidth: '100%',
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  shortBolus: { height: 20 },
});
