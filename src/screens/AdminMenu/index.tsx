import Lock from 'lucide-react-native/icons/lock';

import { useDashboard } from '@/hooks/attendance/useDashboard';
import { useAppDispatch } from '@/store';
import { lockAdminSession } from '@/store/adminSession';

import { LinkButton } from '@/components/atoms';
import { ListSkeleton, Section } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { AttentionCard } from './AttentionCard';
import { MenuTiles } from './MenuTiles';
import { TodayCard } from './TodayCard';

export function AdminMenuScreen() {
  const dispatch = useAppDispatch();
  const query = useDashboard();
  return (
    <ScreenLayout
      headerAction={
        <LinkButton
          icon={Lock}
          label="Lock"
          onPress={() => dispatch(lockAdminSession())}
        />
      }
      title="Admin"
    >
      <TodayCard board={query.isError ? undefined : query.data?.todayBoard} />
      <MenuTiles />
      <Section title="Needs attention">
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {(dashboard) => <AttentionCard dashboard={dashboard} />}
        </QueryContent>
      </Section>
    </ScreenLayout>
  );
}
