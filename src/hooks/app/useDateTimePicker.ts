import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useTheme } from '@/context/theme';

/** Holds the visibility of a `DateTimePicker`, which takes `pickerProps`. */
export function useDateTimePicker(onChange: (value: string) => void) {
  const { colorScheme } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  function confirmValue(value: string) {
    setIsVisible(false);
    onChange(value);
  }

  return {
    openPicker,
    pickerProps: {
      colorScheme,
      isVisible,
      onCancel: () => setIsVisible(false),
      onConfirm: confirmValue,
    },
  };
}
