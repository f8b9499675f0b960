import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { describeRowCell } from '../../../domain/chart/cellAppearance';
import type { ColumnCells, VitalRow } from '../../../domain/chart/cells';
import type { Targets } from '../../../domain/chart/types';
import { colors, tones } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import { t } from '../../../translations';

import { gridStyles } from './gridLayout';

const MAX_FULL_SIZE_LENGTH = 6;

interface VitalCellViewProps {
  row: VitalRow;
  cells: ColumnCells;
  targets: Targets | undefined;
  timeLabel: string;
  isCurrent: boolean;
  onPress: () => void;
}

export function VitalCellView({
  row,
  cells,
  targets,
  timeLabel,
  isCurrent,
  onPress,
}: VitalCellViewProps) {
  const { text, spokenText, isManual, isDefault, isArtifact, isOutsideTarget } = describeRowCell(
    row,
    cells,
    targets,
  );
  const plainColor = isDefault || isArtifact ? 'muted' : 'text';

  return (
    <Touchable
      aria-label={t('vitals.cellLabel', {
        name: t(`vitals.rows.${row}`),
        time: timeLabel,
        value: spokenText,
      })}
      onPress={onPress}
      style={gridStyles.cell}
    >
      {isOutsideTarget && <View style={styles.outsideTarget} />}
      <AppText
        variant={text.length > MAX_FULL_SIZE_LENGTH ? 'caption' : 'detail'}
        weight={isCurrent || isOutsideTarget ? 'bold' : 'medium'}
        color={isOutsideTarget ? 'warning' : plainColor}
        isDense
        style={isArtifact && styles.artifact}
      >
        {text}
      </AppText>
      {isManual && <View style={styles.manualMark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outsideTarget: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    left: 3,
    right: 2,
    borderRadius: radii.field - 2,
    backgroundColor: tones.warning.background,
  },
  artifact: { textDecorationLine: 'line-through' },
  manualMark: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopWidth: 8,
    borderLeftWidth: 8,
    borderTopColor: colors.brand,
    borderLeftColor: colors.transparent,
  },
});
