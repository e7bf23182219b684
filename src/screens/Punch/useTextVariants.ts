import type { TextVariant } from '@/assets/theme';

import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';
import { useIsTablet } from '@/hooks/app/useIsTablet';

type TextVariants = Record<'detail' | 'name' | 'status' | 'time', TextVariant>;

const PHONE_VARIANTS: TextVariants = {
  detail: 'body',
  name: 'title',
  status: 'header',
  time: 'clock',
};
const COMPACT_VARIANTS: TextVariants = { ...PHONE_VARIANTS, time: 'display' };
const TABLET_VARIANTS: TextVariants = {
  detail: 'bodyLarge',
  name: 'display',
  status: 'title',
  time: 'clockLarge',
};

/** Returns text sizes as large as the window allows, because a kiosk is read from a step away. */
export function useTextVariants(): TextVariants {
  const isCompact = useIsCompactHeight();
  if (useIsTablet()) {
    return isCompact ? PHONE_VARIANTS : TABLET_VARIANTS;
  }
  return isCompact ? COMPACT_VARIANTS : PHONE_VARIANTS;
}
