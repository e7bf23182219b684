import type { ComponentProps } from 'react';

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Typography } from '../Typography';

/** Text that screen readers announce when it appears or changes. `aria-label` replaces the announcement. */
export function LiveText(
  props: ComponentProps<typeof Typography> & { children: string },
) {
  const text = props['aria-label'] ?? props.children;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <Typography role="status" {...props} />;
}
