import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isEnabled` and the enclosing screen is focused, Android's back button
 * calls `onPress` instead of navigating. The latest caller has priority.
 */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handlePress,
    );
    return () => subscription.remove();
  }, [isActive]);
}
