import type { PunchLogEntry } from '@/services/attendance/loadPunchLogPage';
import type { LogRow } from './logRows';

import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { CardSegment, Section } from '@/components/molecules';

import { SCREEN_PADDING } from '@/assets/theme';
import { formatDayHeading } from '@/domain/time/format';

import { EntryRow, MissingPunchRow } from '../EntryRow';
import { listLogRows } from './logRows';

interface LogListProps {
  entries: PunchLogEntry[];
  hasNextPage: boolean;
  isFetching: boolean;
  isGroupedByWorkDay: boolean;
  onFetchNextPage: () => unknown;
}

export function LogList({
  entries,
  hasNextPage,
  isFetching,
  isGroupedByWorkDay,
  onFetchNextPage,
}: LogListProps) {
  const { colors } = useTheme();
  const today = useLocalNow().date;
  const rows = useMemo(
    () => listLogRows(entries, isGroupedByWorkDay),
    [entries, isGroupedByWorkDay],
  );

  // Fetching a page would cancel a running refetch, so the request waits for it.
  const [viewedEntryCount, setViewedEntryCount] = useState(0);
  const isNextPageDue =
    hasNextPage && !isFetching && viewedEntryCount >= entries.length;
  useEffect(() => {
    if (isNextPageDue) {
      onFetchNextPage();
    }
  }, [isNextPageDue, onFetchNextPage]);

  function renderRow({ index, item }: { index: number; item: LogRow }) {
    if (item.type === 'heading') {
      return (
        <View style={[styles.heading, index > 0 && styles.laterHeading]}>
          <Section title={formatDayHeading(item.date, today)} />
        </View>
      );
    }
    const { entry, isFirst, isLast, missingFlag } = item;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {missingFlag ? (
          <MissingPunchRow entry={entry} flag={missingFlag} />
        ) : (
          <EntryRow entry={entry} />
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={rows}
      getItemType={({ type }) => type}
      keyExtractor={({ key }) => key}
      ListFooterComponent={
        hasNextPage ? (
          <ActivityIndicator
            aria-label="Loading earlier punches"
            color={colors.link}
            style={styles.footer}
          />
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => setViewedEntryCount(entries.length)}
      onEndReachedThreshold={1}
      renderItem={renderRow}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_PADDING },
  footer: { marginTop: SCREEN_PADDING },
  heading: { paddingBottom: 8 },
  laterHeading: { paddingTop: 16 },
});
