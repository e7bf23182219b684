import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/theme';

const SIZE = 64;
const RADIUS = 27;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Two half circles, clockwise from the top. */
const RING_PROPS = {
  d: `M${SIZE / 2} ${SIZE / 2 - RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`,
  fill: 'none',
  strokeWidth: 7,
};

export function BalanceRing({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <Svg height={SIZE} width={SIZE}>
      <Path {...RING_PROPS} stroke={colors.outline} />
      {fraction > 0 && (
        <Path
          {...RING_PROPS}
          stroke={colors.accent}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
