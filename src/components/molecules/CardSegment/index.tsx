import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/atoms';

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive segments look like a `ListCard`. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps) {
  return (
    <Card
      style={[
        styles.segment,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  openBottom: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
  },
  openTop: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderTopWidth: 0,
  },
  segment: { gap: 0, paddingVertical: 0 },
});
