import type { ReactNode } from 'react';

import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/atoms';

/** A card with a divider between each two children. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
