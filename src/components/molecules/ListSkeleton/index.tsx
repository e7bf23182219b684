import { StyleSheet, View } from 'react-native';

import { Column, Row, SkeletonBlock } from '@/components/atoms';

import { ListCard } from '../ListCard';

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View accessible aria-label="Loading" role="progressbar">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <SkeletonBlock height={40} width={40} />
            <Column gap={8} isFlexible>
              <SkeletonBlock height={12} width="60%" />
              <SkeletonBlock height={10} width="35%" />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
