import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/atoms';

import { BRAND_COLORS, THEMES } from '@/assets/theme';
import { CARDS_PER_PAGE } from '@/domain/employees/cards';

const { colors: PRINT_COLORS } = THEMES.light;

/** A decorative drawing of the first printed page. */
export function PageDiagram({ cardCount }: { cardCount: number }) {
  return (
    <View aria-hidden style={styles.page}>
      {Array.from(
        { length: Math.min(cardCount, CARDS_PER_PAGE) },
        (_, index) => (
          <Column gap={3} isCentered key={index} style={styles.card}>
            <QrCode color={PRINT_COLORS.text} size={16} />
            <View style={styles.nameLine} />
          </Column>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderColor: PRINT_COLORS.outline,
    borderWidth: 1,
    height: 38,
    width: 25,
  },
  nameLine: { backgroundColor: BRAND_COLORS.logo, height: 2, width: 12 },
  page: {
    alignContent: 'flex-start',
    backgroundColor: BRAND_COLORS.white,
    borderColor: PRINT_COLORS.outline,
    borderRadius: 6,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    height: 132,
    padding: 8,
    width: 94,
  },
});
