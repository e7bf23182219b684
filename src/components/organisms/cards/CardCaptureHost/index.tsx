import type { ReactNode } from 'react';
import type { CaptureRequest } from '@/hooks/employees/useCardCapture';

import { useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '@/assets/theme';
import { CARD_SIZE_PX } from '@/domain/employees/cards';

import { QrCard } from '../QrCard';

function CaptureTarget({ request }: { request: CaptureRequest }) {
  const viewRef = useRef<View>(null);
  // Android captures a view at its size on screen, so one screen pixel must be one image pixel.
  const cardWidth = CARD_SIZE_PX.width / PixelRatio.get();

  function reportLayout() {
    // The native views are mounted on the frame after the layout event.
    requestAnimationFrame(() => request.onReady(viewRef.current));
  }

  return (
    <View
      aria-hidden
      collapsable={false}
      onLayout={reportLayout}
      ref={viewRef}
      style={[styles.target, { width: cardWidth * request.holders.length }]}
    >
      {request.holders.map((holder) => (
        <QrCard holder={holder} key={holder.qrToken} width={cardWidth} />
      ))}
    </View>
  );
}

interface CardCaptureHostProps {
  /** An opaque screen. */
  children: ReactNode;
  request: CaptureRequest | null;
}

/** Draws the cards of `request` behind `children`: in the window and unclipped, but covered. */
export function CardCaptureHost({ children, request }: CardCaptureHostProps) {
  return (
    <View style={styles.host}>
      {/* The key remounts the target, so that every request gets a layout event. */}
      {request && <CaptureTarget key={request.id} request={request} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  target: {
    backgroundColor: BRAND_COLORS.white,
    flexDirection: 'row',
    left: 0,
    position: 'absolute',
    top: 0,
  },
});
