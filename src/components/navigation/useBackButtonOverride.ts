import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while a view outside the navigator is mounted. */
export function useBackButtonOverride(onPress?: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
      return () => listener.remove();
    }
  }, []);
}
