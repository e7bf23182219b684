import type { View } from 'react-native';
import type { CardHolder } from '@/domain/employees/cards';
import type { CardCapture } from '@/services/employees/cardFiles';

import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/services';

import { CARD_SIZE_PX } from '@/domain/employees/cards';

export interface CaptureRequest {
  holders: CardHolder[];
  id: number;
  /** Receives the view once it is laid out and mounted, or null when it has been unmounted. */
  onReady: (view: View | null) => void;
}

/** Turns cards into images. The screen passes `request` to a `CardCaptureHost`, which draws them. */
export function useCardCapture() {
  const { captureView } = useServices();
  const [request, setRequest] = useState<CaptureRequest | null>(null);
  const latestRequestRef = useRef<CaptureRequest>(null);
  const isMountedRef = useRef(false);

  // An export must fail, not wait for ever, when its screen is removed.
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      latestRequestRef.current?.onReady(null);
    };
  }, []);

  function drawCards(holders: CardHolder[]): Promise<View | null> {
    return new Promise((resolve) => {
      const id = (latestRequestRef.current?.id ?? 0) + 1;
      latestRequestRef.current = { holders, id, onReady: resolve };
      setRequest(latestRequestRef.current);
    });
  }

  const captureCards: CardCapture = async (holders, format) => {
    const view = isMountedRef.current ? await drawCards(holders) : null;
    if (view === null) {
      throw new Error('view is null, expected CardCaptureHost to be mounted');
    }
    try {
      return await captureView(view, {
        format,
        height: CARD_SIZE_PX.height,
        width: CARD_SIZE_PX.width * holders.length,
      });
    } finally {
      setRequest(null);
    }
  };

  return { captureCards, request };
}
