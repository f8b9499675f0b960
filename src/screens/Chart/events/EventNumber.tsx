import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';

export function EventNumber({ text }: { text: string }) {
  return (
    <View style={styles.badge}>
      <AppText variant="caption" weight="bold" color="inverse" isDense>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
