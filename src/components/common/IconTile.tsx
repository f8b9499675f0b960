import type { LucideIcon } from 'lucide-react-native';

import { type Tone, tones } from '../../styles/colors';
import { radii } from '../../styles/metrics';

import { Stack } from './Layout';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon: Icon, tone = 'primary', size = 36, isRound }: IconTileProps) {
  const { foreground, background } = tones[tone];
  const borderRadius = isRound ? radii.round : radii.field;
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: background }}
    >
      <Icon size={size / 2} color={foreground} />
    </Stack>
  );
}
