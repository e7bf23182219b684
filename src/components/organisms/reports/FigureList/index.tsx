import { StyleSheet } from 'react-native';

import { Column, Divider, Row, Typography } from '@/components/atoms';

export interface Figure {
  label: string;
  value: string;
}

/** The secondary figures of a card, one on each line. It renders nothing without any. */
export function FigureList({ figures }: { figures: Figure[] }) {
  if (figures.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <Column gap={8}>
        {figures.map(({ label, value }) => (
          <Row accessible aria-label={`${label}: ${value}`} key={label}>
            <Typography style={styles.label} tone="mutedText" variant="caption">
              {label}
            </Typography>
            <Typography isTabular variant="captionStrong">
              {value}
            </Typography>
          </Row>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
