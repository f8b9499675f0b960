import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/colors';

export function Logo({ size = 80 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.brand} />
      <Path
        d="M9 43h7.5c2 0 2.8-1.2 3.2-3l2.8-13.2c.5-2.2 1.7-3.1 3.7-3.5l12-2.2c1.6-.3 2.4.5 2.6 2l2.2 17c.3 2 1.2 2.9 3 2.9H55"
        fill="none"
        stroke={colors.inverse}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
