import type { ReportFigures } from '@/domain/reports/figures';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTheme } from '@/context/theme';

import { ListCard, ListRow } from '@/components/molecules';

import { describeFlaggedDays } from '@/domain/reports/labels';

interface FixDaysCardProps {
  figures: ReportFigures;
  onPress: () => void;
}

/** Counts the days that need fixing, and renders nothing when there are none. */
export function FixDaysCard({ figures, onPress }: FixDaysCardProps) {
  const { colors } = useTheme();
  if (figures.flaggedDayCount === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        hasChevron={false}
        leading={<TriangleAlert color={colors.danger} size={20} />}
        onPress={onPress}
        title={describeFlaggedDays(figures)}
        value="Fix"
        valueTone="link"
      />
    </ListCard>
  );
}
