import { getInitials } from '../../domain/text';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

import { AppText } from './AppText';
import { Stack } from './Layout';

export function InitialsAvatar({ name, size = 48 }: { name: string; size?: number }) {
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.round,
        backgroundColor: colors.primaryTint,
      }}
    >
      <AppText variant={size < 48 ? 'label' : 'strong'} color="primary" isDense>
        {getInitials(name)}
      </AppText>
    </Stack>
  );
}
