import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button. It also works in a view outside the navigator. */
export function useBackButtonOverride(onPress?: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });

  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
      return () => listener.remove();
    }
  }, [isEnabled]);
}

/** Handles Android's back button instead of the navigator while the component's screen is in front. */
export function useBackButton(onPress: () => void): void {
  useBackButtonOverride(onPress, useIsFocused());
}
