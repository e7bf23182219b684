import type { CardHolder } from '@/domain/employees/cards';

import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useSettings } from '@/context/settings';

import { BrandMark, Column, Row } from '@/components/atoms';

import { BRAND_COLORS, FONT_FAMILIES, getTint, THEMES } from '@/assets/theme';
import { CARD_SIZE_PX } from '@/domain/employees/cards';

import { fitFontSize, LINE_HEIGHT_EM } from './fitFontSize';

const { colors: PRINT_COLORS } = THEMES.light;

// Every length is in pixels of the printed card.
const HEADER_HEIGHT = 144;
const LOGO_SIZE = 72;
const LOGO_GAP = 20;
const TEXT_GAP = 8;
const FOOTER_PADDING = 44;

/** A token takes 29 modules. At 16 pixels each they align with JPEG's blocks, and compress without loss. */
const QR_SIZE = 464;

/** The four modules of white that the QR standard requires. */
const QUIET_ZONE = 64;

const TEXT_FIELDS = {
  code: {
    box: { height: 40, maxFontSize: 32, width: 560 },
    style: {
      color: PRINT_COLORS.mutedText,
      fontFamily: FONT_FAMILIES.medium,
      textAlign: 'center',
    },
  },
  name: {
    box: { height: 180, maxFontSize: 60, width: 560 },
    style: {
      color: PRINT_COLORS.text,
      fontFamily: FONT_FAMILIES.bold,
      textAlign: 'center',
    },
  },
  workplace: {
    box: { height: 96, maxFontSize: 36, width: 468 },
    style: { color: PRINT_COLORS.text, fontFamily: FONT_FAMILIES.semibold },
  },
} as const;

interface CardTextProps {
  field: keyof typeof TEXT_FIELDS;
  scale: number;
  text: string;
}

function CardText({ field, scale, text }: CardTextProps) {
  const { box, style } = TEXT_FIELDS[field];
  const fontSize = fitFontSize(text, box) * scale;
  const sizeStyle = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM,
    maxWidth: box.width * scale,
  };
  return (
    <Text allowFontScaling={false} style={[style, sizeStyle]}>
      {text}
    </Text>
  );
}

/** The printable card, scaled to `width`. It ignores the theme and the system's text size. */
export function QrCard({
  holder,
  width,
}: {
  holder: CardHolder;
  width: number;
}) {
  const { workplaceName } = useSettings();
  const scale = width / CARD_SIZE_PX.width;
  return (
    <View style={[styles.card, { height: CARD_SIZE_PX.height * scale, width }]}>
      <Row
        gap={LOGO_GAP * scale}
        style={[styles.header, { height: HEADER_HEIGHT * scale }]}
      >
        <BrandMark size={LOGO_SIZE * scale} />
        <CardText
          field="workplace"
          scale={scale}
          text={workplaceName || 'Clockface'}
        />
      </Row>
      <Column isCentered style={{ padding: QUIET_ZONE * scale }}>
        <QRCode
          backgroundColor={BRAND_COLORS.white}
          color={BRAND_COLORS.printInk}
          ecl="Q"
          size={QR_SIZE * scale}
          value={holder.qrToken}
        />
      </Column>
      <Column
        gap={TEXT_GAP * scale}
        isCentered
        isFlexible
        style={{ paddingBottom: FOOTER_PADDING * scale }}
      >
        <CardText field="name" scale={scale} text={holder.name} />
        <CardText field="code" scale={scale} text={`Code ${holder.code}`} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: BRAND_COLORS.white },
  header: {
    backgroundColor: getTint(THEMES.light, 'link'),
    justifyContent: 'center',
  },
});
