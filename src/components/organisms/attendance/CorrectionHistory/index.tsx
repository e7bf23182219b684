import { StyleSheet } from 'react-native';

import { useServices } from '@/context/services';

import { Column, Typography } from '@/components/atoms';
import { ListCard, Section } from '@/components/molecules';

import { formatClockTime, formatDate } from '@/domain/time/format';
import { getLocalInstant } from '@/services/clock/localNow';

export interface HistoryItem {
  /** Absent for the original record. */
  correctedAt?: number;
  description: string;
  reason?: string;
}

function formatInstant(instant: number, timeZone: string): string {
  const { date, utcOffsetMin } = getLocalInstant(instant, timeZone);
  return `${formatDate(date)} at ${formatClockTime(instant, utcOffsetMin)}`;
}

/** Lists `items`, which are oldest first. */
export function CorrectionHistory({
  items,
  title,
}: {
  items: HistoryItem[];
  title: string;
}) {
  const timeZone = useServices().clock.getTimeZone();
  return (
    <Section title={title}>
      <ListCard>
        {items.map(({ correctedAt, description, reason }, index) => (
          <Column gap={2} key={index} style={styles.item}>
            <Typography variant="bodyStrong">{description}</Typography>
            {reason !== undefined && (
              <Typography variant="caption">“{reason}”</Typography>
            )}
            <Typography tone="mutedText" variant="caption">
              {correctedAt === undefined
                ? 'As first recorded'
                : formatInstant(correctedAt, timeZone)}
            </Typography>
          </Column>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: 12 },
});
