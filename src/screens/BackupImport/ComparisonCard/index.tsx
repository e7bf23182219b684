import type { ImportSummary } from '@/domain/backup/types';

import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet } from 'react-native';

import { useInstantFormatter } from '@/hooks/clock/useInstantFormatter';

import { IconCircle, Row, Typography } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';

import { formatNumber } from '@/utils/text';

const COUNT_ROWS = [
  { key: 'employeeCount', label: 'Employees' },
  { key: 'faceCount', label: 'Faces' },
  { key: 'punchCount', label: 'Punches' },
  { key: 'leaveDayCount', label: 'Leave days' },
] as const;

export function ComparisonCard({ summary }: { summary: ImportSummary }) {
  const { backupCounts, deviceCounts, exportedAt } = summary;
  const formatInstant = useInstantFormatter();
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle icon={Archive} tone="success" />}
        subtitle={`Made on ${formatInstant(exportedAt)}`}
        title="This backup is complete"
      />
      <Row aria-hidden gap={4} style={styles.row}>
        <Typography style={styles.label} />
        {['Backup', 'This device'].map((heading) => (
          <Typography
            key={heading}
            style={styles.count}
            tone="mutedText"
            variant="captionStrong"
          >
            {heading}
          </Typography>
        ))}
      </Row>
      {COUNT_ROWS.map(({ key, label }) => (
        <Row
          accessible
          aria-label={`${label}: ${backupCounts[key]} in the backup, ${deviceCounts[key]} on this device`}
          gap={4}
          key={key}
          style={styles.row}
        >
          <Typography style={styles.label}>{label}</Typography>
          <Typography
            isTabular
            style={styles.count}
            tone="link"
            variant="bodyStrong"
          >
            {formatNumber(backupCounts[key])}
          </Typography>
          <Typography isTabular style={styles.count} variant="bodyStrong">
            {formatNumber(deviceCounts[key])}
          </Typography>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  count: { flex: 3, textAlign: 'right' },
  label: { flex: 4 },
  row: { paddingVertical: 12 },
});
