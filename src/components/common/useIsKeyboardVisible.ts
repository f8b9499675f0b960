import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const listeners = [
      // Only iOS sends this event, which arrives before the keyboard's animation.
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);

  return isVisible;
}
