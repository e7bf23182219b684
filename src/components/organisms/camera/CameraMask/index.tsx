import type { LayoutRectangle } from 'react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useTheme } from '@/context/theme';

import { BRAND_COLORS } from '@/assets/theme';

import {
  fitOval,
  getOvalPath,
  getOvalPerimeter,
  getSquarePath,
} from './shapes';

/** Larger than any screen. The SVG viewport clips it. */
const COVER_PATH = 'M0 0H9999V9999H0Z';
const TRACK_WIDTH = 2;
const RING_WIDTH = 5;

export interface CameraGuide {
  /** The fraction of the outline that is drawn in `tone`, clockwise from the top. Ovals only. */
  progress?: number;
  shape: 'oval' | 'square';
  /** Null leaves only the thin outline. */
  tone: Tone | null;
}

interface CameraMaskProps extends CameraGuide {
  /** The area that the shape is centred in. */
  bounds: LayoutRectangle;
}

/** Dims its parent outside a shape, and outlines the shape. */
export function CameraMask({
  bounds,
  progress = 1,
  shape,
  tone,
}: CameraMaskProps) {
  const { colors } = useTheme();
  const oval = fitOval(bounds);
  const perimeter = getOvalPerimeter(oval);
  const path = shape === 'oval' ? getOvalPath(oval) : getSquarePath(bounds);
  const trackProps = {
    fill: 'none',
    stroke: colors.text,
    strokeOpacity: 0.5,
    strokeWidth: TRACK_WIDTH,
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.mask]}>
      <Svg height="100%" width="100%">
        <Path
          d={COVER_PATH + path}
          fill={BRAND_COLORS.cameraMask}
          fillRule="evenodd"
        />
        {shape === 'oval' ? (
          <Ellipse {...oval} {...trackProps} />
        ) : (
          <Path d={path} {...trackProps} />
        )}
        {tone !== null && progress > 0 && (
          <Path
            d={path}
            fill="none"
            stroke={colors[tone]}
            strokeDasharray={
              progress < 1 ? [progress * perimeter, perimeter] : undefined
            }
            strokeLinecap="round"
            strokeWidth={RING_WIDTH}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { pointerEvents: 'none' },
});
