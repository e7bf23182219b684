import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { TileGrid } from '@/components/molecules';

const TILES = [
  { icon: Users, label: 'Employees', route: 'EmployeeList' },
  { icon: ListChecks, label: 'Punch log', route: 'PunchLog' },
  { icon: CalendarDays, label: 'Leave', route: 'LeaveList' },
  { icon: ChartColumn, label: 'Reports', route: 'Reports' },
  { icon: Archive, label: 'Backup', route: 'Backup' },
  { icon: SlidersHorizontal, label: 'Settings', route: 'Settings' },
] as const;

export function MenuTiles() {
  const navigation = useAppNavigation();
  return (
    <TileGrid
      tiles={TILES.map(({ icon, label, route }) => ({
        icon,
        label,
        onPress: () => navigation.navigate(route),
      }))}
    />
  );
}
