import { StyleSheet } from 'react-native';

import { useInstantFormatter } from '@/hooks/clock/useInstantFormatter';

import { Column, Typography } from '@/components/atoms';
import { ListCard, Section } from '@/components/molecules';

export interface HistoryItem {
  /** Absent for the original record. */
  correctedAt?: number;
  description: string;
  reason?: string;
}

/** Lists `items`, which are oldest first. */
export function CorrectionHistory({
  items,
  title,
}: {
  items: HistoryItem[];
  title: string;
}) {
  const formatInstant = useInstantFormatter();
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
                : formatInstant(correctedAt)}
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
