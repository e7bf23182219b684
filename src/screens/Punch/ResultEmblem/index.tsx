import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useTheme } from '@/context/theme';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

import { Column, TintedCircle } from '@/components/atoms';

import { BRAND_COLORS, RADII } from '@/assets/theme';

const INITIAL_SCALE = 0.6;
const SPRING = { dampingRatio: 0.6, duration: 350 };
const SIZES = {
  compact: { disc: 64, halo: 88, icon: 36 },
  regular: { disc: 104, halo: 140, icon: 56 },
};

export function ResultEmblem({
  icon: Icon,
  tone,
}: {
  icon: LucideIcon;
  tone: Tone;
}) {
  const { colors } = useTheme();
  const sizes = SIZES[useIsCompactHeight() ? 'compact' : 'regular'];
  const scale = useSharedValue(INITIAL_SCALE);
  useEffect(() => {
    scale.set(withSpring(1, SPRING));
  }, [scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const discStyle = {
    backgroundColor: colors[tone],
    borderRadius: RADII.pill,
    height: sizes.disc,
    width: sizes.disc,
  };

  return (
    <Animated.View style={animatedStyle}>
      <TintedCircle size={sizes.halo} tone={tone}>
        <Column isCentered style={discStyle}>
          <Icon
            color={BRAND_COLORS.camera}
            size={sizes.icon}
            strokeWidth={2.5}
          />
        </Column>
      </TintedCircle>
    </Animated.View>
  );
}
