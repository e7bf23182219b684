import type { Employee } from '@/domain/employees/types';

import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Column, Typography } from '@/components/atoms';
import { TileGrid } from '@/components/molecules';

import { formatCount } from '@/utils/text';

const TEAM_ACTIONS = [
  { icon: FileUp, label: 'Import', route: 'EmployeeImport' },
  { icon: ScanFace, label: 'Enrol next', route: 'TeamEnrolment' },
  { icon: Printer, label: 'Print all cards', route: 'CardPrint' },
] as const;

function describeTeam(employees: Employee[]): string {
  const teamSizeText = formatCount(employees.length, 'person', 'people');
  const unenrolledCount = employees.filter(
    ({ active, faceEnrolledAt }) => active && faceEnrolledAt === null,
  ).length;
  return unenrolledCount === 0
    ? teamSizeText
    : `${teamSizeText} · ${formatCount(unenrolledCount, 'face')} not enrolled`;
}

export function TeamHeader({ employees }: { employees: Employee[] }) {
  const navigation = useAppNavigation();
  return (
    <Column gap={16}>
      <TileGrid
        tiles={TEAM_ACTIONS.map(({ route, ...tile }) => ({
          ...tile,
          onPress: () => navigation.navigate(route),
        }))}
      />
      <Typography tone="mutedText" variant="captionStrong">
        {describeTeam(employees)}
      </Typography>
    </Column>
  );
}
