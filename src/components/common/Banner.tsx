import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';

import { AppText } from './AppText';
import { Row, Stack } from './Layout';
import { LineMarker } from './LineMarker';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon: Icon = tone === 'info' ? Info : CircleAlert,
  action,
}: BannerProps) {
  const { foreground, background } = tones[tone];
  return (
    <Row
      role="alert"
      gap="md"
      align={action ? 'center' : 'flex-start'}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <LineMarker>
        <Icon size={20} color={foreground} />
      </LineMarker>
      <Stack fill>
        <AppText variant="label" style={{ color: foreground }}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="detail" style={{ color: foreground }}>
            {message}
          </AppText>
        )}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.card },
});
