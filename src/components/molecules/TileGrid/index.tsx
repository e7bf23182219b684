import type { LucideIcon } from 'lucide-react-native';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { Card, Touchable, Typography } from '@/components/atoms';

interface Tile {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** The narrowest window that fits three labels side by side at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 310;

/** Buttons with an icon above a label, three to a row, or two when the text is large. */
export function TileGrid({ tiles }: { tiles: Tile[] }) {
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '40%' : '28%';
  return (
    <View style={styles.grid}>
      {tiles.map(({ icon: Icon, label, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={{ flexBasis, flexGrow: 1 }}
        >
          <Card style={styles.tile}>
            <Icon color={colors.link} size={24} />
            <Typography isCentered variant="captionStrong">
              {label}
            </Typography>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 14,
  },
});
