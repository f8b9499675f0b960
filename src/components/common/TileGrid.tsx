import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type Tone, tones } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

/** Lays out `Tile`s in two columns. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="none" align="stretch" justify="space-between" style={styles.grid}>
      {children}
    </Row>
  );
}

interface TileProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  leading: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Tile({
  title,
  detail,
  detailTone = 'primary',
  leading,
  accessibilityLabel,
  onPress,
}: TileProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.tile}>
      {leading}
      <Stack fill>
        <AppText variant="detail" weight="semibold" isDense>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="label" isDense style={{ color: tones[detailTone].foreground }}>
            {detail}
          </AppText>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.sm },
  tile: {
    width: '48.8%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm - 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
