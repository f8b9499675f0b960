import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Stack } from './Layout';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone = 'onMint', title, message, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <Stack gap="xs" style={styles.text}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        )}
      </Stack>
      {!!action && <Stack style={styles.action}>{action}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  text: { maxWidth: 340 },
  action: { minWidth: 180 },
});
