import { View } from 'react-native';

import { AmountRowsSkeleton, AmountSkeleton } from '../../components/billing/AmountSkeleton';
import { layoutStyles } from '../../components/common/Layout';
import { useIsTablet } from '../../hooks/useIsTablet';

import { WorksheetPanes } from './WorksheetPanes';

export function WorksheetSkeleton() {
  const isTablet = useIsTablet();
  if (!isTablet) {
    return <AmountSkeleton />;
  }
  return (
    <WorksheetPanes
      overview={<AmountSkeleton />}
      lines={
        <View style={layoutStyles.scrollContent}>
          <AmountRowsSkeleton />
        </View>
      }
    />
  );
}
