import type { ListRowProps } from '../ListRow';

import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { BRAND_COLORS, RADII } from '@/assets/theme';

import { ListRow } from '../ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'title'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const backgroundColor = isOn ? colors.buttonFill : colors.disabledText;
  return (
    <ListRow
      {...rowProps}
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      role="switch"
      trailing={
        <View style={[styles.track, { backgroundColor }]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  thumb: {
    backgroundColor: BRAND_COLORS.white,
    borderRadius: RADII.pill,
    height: 24,
    width: 24,
  },
  thumbOn: { alignSelf: 'flex-end' },
  track: { borderRadius: RADII.pill, padding: 3, width: 50 },
});
