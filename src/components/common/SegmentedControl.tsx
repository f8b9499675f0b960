import { StyleSheet } from 'react-native';

import { colors, shadows } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row, Stack } from './Layout';
import type { Option, OptionValue } from './options';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of sharing the width equally. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && layoutStyles.fill]}
          >
            <Stack justify="center" style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'muted'}
                align="center"
                isDense
              >
                {option.label}
              </AppText>
            </Stack>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.button, backgroundColor: colors.gridLine },
  segment: { minHeight: sizes.touchTarget, padding: 3 },
  thumb: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radii.field },
  selectedThumb: { backgroundColor: colors.surface, boxShadow: shadows.card },
});
