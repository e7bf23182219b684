import type {
  TodayBoard,
  TodayGroup,
} from '@/services/dashboard/loadTodayBoard';

import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import {
  Card,
  LinkButton,
  Row,
  SkeletonBlock,
  Typography,
} from '@/components/atoms';
import { StatRow } from '@/components/molecules';
import { TODAY_GROUPS } from '@/components/organisms/attendance/appearance';

import { RADII } from '@/assets/theme';
import { formatDate } from '@/domain/time/format';

const BAR_HEIGHT = 8;

const BAR_COLOR_TOKENS = {
  absent: 'outline',
  finished: 'accent',
  leave: 'warning',
  working: 'success',
} as const;

function GroupBar({ board }: { board: TodayBoard }) {
  const { colors } = useTheme();
  const groups = TODAY_GROUPS.filter(({ value }) => board[value].length > 0);
  if (groups.length === 0) {
    return <SkeletonBlock height={BAR_HEIGHT} />;
  }
  return groups.map(({ value }) => (
    <View
      key={value}
      style={[
        styles.segment,
        {
          backgroundColor: colors[BAR_COLOR_TOKENS[value]],
          flexGrow: board[value].length,
        },
      ]}
    />
  ));
}

/** It has the same height without `board`, so the tiles below it do not move when the data arrives. */
export function TodayCard({ board }: { board: TodayBoard | undefined }) {
  const navigation = useAppNavigation();
  const today = useLocalNow().date;
  const openGroup = (group: TodayGroup) =>
    navigation.navigate('TodayList', { group });
  return (
    <Card style={styles.card}>
      <Row>
        <Typography role="heading" style={styles.title} variant="bodyStrong">
          Today, {formatDate(today, 'shortWeekdayDate')}
        </Typography>
        <LinkButton label="See who" onPress={() => openGroup('working')} />
      </Row>
      <StatRow
        stats={TODAY_GROUPS.map(({ label, tone, value }) => ({
          label,
          onPress: () => openGroup(value),
          tone: board ? tone : 'mutedText',
          value: board ? String(board[value].length) : '–',
        }))}
      />
      <Row aria-hidden gap={3} style={styles.bar}>
        {board ? (
          <GroupBar board={board} />
        ) : (
          <SkeletonBlock height={BAR_HEIGHT} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: 12 },
  card: { gap: 0, paddingTop: 0 },
  segment: {
    borderRadius: RADII.pill,
    flexBasis: BAR_HEIGHT,
    height: BAR_HEIGHT,
  },
  title: { flex: 1 },
});
