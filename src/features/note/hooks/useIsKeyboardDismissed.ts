import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Android's back button closes the keyboard but leaves the page focused, so the page cannot tell. */
export function useIsKeyboardDismissed(): boolean {
  const [isDismissed, setIsDismissed] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setIsDismissed(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsDismissed(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isDismissed;
}
