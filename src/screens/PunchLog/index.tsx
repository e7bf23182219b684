import type { PunchLogFilter } from '@/domain/attendance/punchLog';
import type { ScreenProps } from '@/navigation/types';

import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { usePunchLog } from '@/hooks/attendance/usePunchLog';

import { IconButton } from '@/components/atoms';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { ALL_DATES } from '@/domain/time/dates';

import { EmptyLog } from './EmptyLog';
import { FilterBar } from './FilterBar';
import { LogList } from './LogList';

export function PunchLogScreen({ navigation, route }: ScreenProps<'PunchLog'>) {
  const {
    employeeId = null,
    flags = [],
    range = ALL_DATES,
  } = route.params ?? {};
  const [filter, setFilter] = useState<PunchLogFilter>({
    employeeId,
    flags,
    range,
  });
  const query = usePunchLog(filter);

  function openPunchForm() {
    navigation.navigate('PunchForm', {
      employeeId: filter.employeeId ?? undefined,
    });
  }

  return (
    <ScreenLayout
      hasOwnScrolling
      headerAction={
        <IconButton
          icon={Plus}
          label="Add a punch"
          onPress={openPunchForm}
          tone="link"
        />
      }
      title="Punch log"
    >
      <FilterBar filter={filter} onChange={setFilter} />
      <QueryContent query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyLog
              filter={filter}
              onAddPunch={openPunchForm}
              onChangeFilter={setFilter}
            />
          ) : (
            <LogList
              entries={entries}
              hasNextPage={query.hasNextPage}
              isFetching={query.isFetching}
              isGroupedByWorkDay={filter.flags.length > 0}
              onFetchNextPage={query.fetchNextPage}
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
