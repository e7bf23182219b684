import { StyleSheet } from 'react-native';

import { Card, Column, Row, SkeletonBlock } from '@/components/atoms';
import { ListSkeleton } from '@/components/molecules';

const STAT_COUNT = 3;

export function ReportSkeleton() {
  return (
    <Column isFlexible style={styles.container}>
      <Card>
        <Row>
          {Array.from({ length: STAT_COUNT }, (_, index) => (
            <Column gap={8} isFlexible key={index}>
              <SkeletonBlock height={28} width="85%" />
              <SkeletonBlock height={12} width="55%" />
            </Column>
          ))}
        </Row>
        <SkeletonBlock height={120} />
      </Card>
      <ListSkeleton rowCount={4} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
