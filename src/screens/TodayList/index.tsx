import type { ScreenProps } from '@/navigation/types';
import type { TodayGroup } from '@/services/dashboard/loadTodayBoard';

import Users from 'lucide-react-native/icons/users';

import { useDashboard } from '@/hooks/attendance/useDashboard';

import {
  Section,
  SegmentedControl,
  StateMessage,
} from '@/components/molecules';
import { CardList, QueryContent } from '@/components/organisms';
import { TODAY_GROUPS } from '@/components/organisms/attendance/appearance';
import { ScreenLayout } from '@/components/templates';

import { formatCount } from '@/utils/text';

import { TodayRow } from './TodayRow';

const EMPTY_TEXTS: Record<TodayGroup, { message: string; title: string }> = {
  absent: {
    message: 'People who haven’t punched today appear here.',
    title: 'Nobody is missing',
  },
  finished: {
    message: 'People appear here when they clock out.',
    title: 'Nobody has finished yet',
  },
  leave: {
    message: 'People with leave booked for today appear here.',
    title: 'Nobody is on leave',
  },
  working: {
    message: 'People appear here when they clock in.',
    title: 'Nobody is in',
  },
};

export function TodayListScreen({
  navigation,
  route,
}: ScreenProps<'TodayList'>) {
  const { group } = route.params;
  const query = useDashboard();
  return (
    <ScreenLayout hasOwnScrolling title="Today">
      <SegmentedControl
        label="Group"
        onChange={(newGroup) => navigation.setParams({ group: newGroup })}
        options={TODAY_GROUPS}
        value={group}
      />
      <QueryContent query={query}>
        {({ today, todayBoard }) =>
          todayBoard[group].length === 0 ? (
            <StateMessage icon={Users} {...EMPTY_TEXTS[group]} />
          ) : (
            <CardList
              getKey={({ employee }) => employee.id}
              header={
                <Section
                  title={formatCount(
                    todayBoard[group].length,
                    'person',
                    'people',
                  )}
                />
              }
              items={todayBoard[group]}
              key={group}
              renderRow={(entry) => (
                <TodayRow entry={entry} group={group} today={today} />
              )}
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
