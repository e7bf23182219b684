import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Card, Touchable, Typography } from '@/components/atoms';

const TILES = [
  { icon: Users, label: 'Employees', route: 'EmployeeList' },
  { icon: ListChecks, label: 'Punch log', route: 'PunchLog' },
  { icon: CalendarDays, label: 'Leave', route: 'LeaveList' },
  { icon: ChartColumn, label: 'Reports', route: 'Reports' },
  { icon: Archive, label: 'Backup', route: 'Backup' },
  { icon: SlidersHorizontal, label: 'Settings', route: 'Settings' },
] as const;

/** The narrowest window that fits three labels side by side at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 310;

export function MenuTiles() {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '40%' : '28%';
  return (
    <View style={styles.grid}>
      {TILES.map(({ icon: Icon, label, route }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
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
    gap: 6,
    paddingHorizontal: 4,
    paddingVertical: 14,
  },
});
