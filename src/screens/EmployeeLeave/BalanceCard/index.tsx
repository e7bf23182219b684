import type { LeaveSummary } from '@/domain/leave/summarizeLeave';

import { StyleSheet } from 'react-native';

import { Card, Column, Row, Typography } from '@/components/atoms';

import { describeNextExpiry } from '@/domain/leave/labels';
import { formatCount } from '@/utils/text';

import { BalanceRing } from '../BalanceRing';

export function BalanceCard({ summary }: { summary: LeaveSummary }) {
  const { balanceDays, usedDays } = summary;
  const grantedDays = balanceDays + usedDays;
  const details = [`${usedDays} used`, describeNextExpiry(summary)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <Row>
        <Column gap={0} isFlexible>
          <Row
            accessible
            aria-label={`${formatCount(balanceDays, 'day')} left`}
            gap={8}
            style={styles.balance}
          >
            <Typography variant="display">{balanceDays}</Typography>
            <Typography variant="bodyStrong">
              {balanceDays === 1 ? 'day left' : 'days left'}
            </Typography>
          </Row>
          <Typography tone="mutedText" variant="caption">
            {grantedDays > 0 ? details : 'No grant is valid today'}
          </Typography>
        </Column>
        <BalanceRing
          fraction={grantedDays > 0 ? balanceDays / grantedDays : 0}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: { alignItems: 'baseline' },
});
