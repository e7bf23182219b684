import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/assets/theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg
      height={size}
      style={{ minWidth: size }}
      viewBox="0 0 64 64"
      width={size}
    >
      <Rect fill={BRAND_COLORS.logo} height={64} rx={16} width={64} />
      <Path
        d="M13 22v-3a6 6 0 0 1 6-6h3M42 13h3a6 6 0 0 1 6 6v3M51 42v3a6 6 0 0 1-6 6h-3M22 51h-3a6 6 0 0 1-6-6v-3M31 20v12h8M23 39.5q9 7.5 18 0"
        fill="none"
        stroke={BRAND_COLORS.white}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={3.5}
      />
    </Svg>
  );
}
