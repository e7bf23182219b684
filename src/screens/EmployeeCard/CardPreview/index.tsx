import type { CardHolder } from '@/domain/employees/cards';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, SkeletonBlock, Typography } from '@/components/atoms';
import { QrCard } from '@/components/organisms/cards/QrCard';

import { CARD_SIZE_PX } from '@/domain/employees/cards';

const MAX_CARD_HEIGHT = 456;
const WINDOW_HEIGHT_FRACTION = 0.55;

/** Shows a skeleton while `holder` is null. */
export function CardPreview({ holder }: { holder: CardHolder | null }) {
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(
    MAX_CARD_HEIGHT,
    windowHeight * WINDOW_HEIGHT_FRACTION,
  );
  const width = (height * CARD_SIZE_PX.width) / CARD_SIZE_PX.height;
  return (
    <Column gap={16} isCentered style={styles.container}>
      {holder ? (
        <Card
          accessible
          aria-label={`QR card of ${holder.name}, code ${holder.code}`}
          role="img"
          style={styles.frame}
        >
          <QrCard holder={holder} width={width} />
        </Card>
      ) : (
        <SkeletonBlock height={height} width={width} />
      )}
      <Typography
        isCentered
        style={styles.caption}
        tone="mutedText"
        variant="caption"
      >
        Tap Use QR and hold the card up to the camera. Anyone with a copy can
        use it.
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { maxWidth: 320 },
  container: { flexGrow: 1 },
  frame: { overflow: 'hidden', padding: 0 },
});
