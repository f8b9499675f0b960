import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type Tone, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { layoutStyles, Row, Stack } from './Layout';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = 'neutral', icon: Icon }: PillProps) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: background }]}>
      {Icon && (
        <Stack>
          <Icon size={14} color={foreground} />
        </Stack>
      )}
      <AppText
        variant="caption"
        weight="bold"
        isDense
        style={[layoutStyles.shrink, { color: foreground }]}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
