import type { ComponentProps } from 'react';

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Typography } from '../Typography';

/** Text that screen readers announce when it appears or changes. */
export function LiveText(
  props: ComponentProps<typeof Typography> & { children: string },
) {
  const { children: text } = props;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <Typography role="status" {...props} />;
}
