import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Outside a navigator, Android's back button exits the app unless `onBack` is given. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
