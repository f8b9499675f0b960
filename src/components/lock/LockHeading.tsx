import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Stack } from '../common/Layout';

interface LockHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

export function LockHeading({ icon, tone, title, message }: LockHeadingProps) {
  return (
    <Stack gap="sm" align="center" style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="detail" color="muted" align="center">
        {message}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
});
