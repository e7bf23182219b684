import type { MediaPlayer } from '../mediaPlayers';
import type { FrameLoopOptions } from '../useFrameLoop';

import { useEffect, useEffectEvent, useRef } from 'react';

import { playMedia } from '../mediaPlayers';
import { useFrameLoop } from '../useFrameLoop';

const MAX_FRAME_SIZE_PX = 960;
const DRAW_INTERVAL_MS = 30;

interface MediaViewProps extends FrameLoopOptions {
  onImage: (image: ImageData) => Promise<void>;
  source: 'webcam' | File[];
}

function drawPicture(player: MediaPlayer, context: CanvasRenderingContext2D) {
  const { canvas } = context;
  const { height, image, width } = player.getPicture();
  const scale = Math.min(1, MAX_FRAME_SIZE_PX / Math.max(height, width));
  canvas.height = Math.round(height * scale);
  canvas.width = Math.round(width * scale);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
}

/** Draws `source` on `context` until `signal` aborts. The canvas has no width while there is no picture. */
async function drawMedia(
  source: MediaViewProps['source'],
  context: CanvasRenderingContext2D,
  signal: AbortSignal,
) {
  context.canvas.width = 0;
  const player = await playMedia(source);
  try {
    while (!signal.aborted) {
      drawPicture(player, context);
      await new Promise((resolve) => setTimeout(resolve, DRAW_INTERVAL_MS));
    }
  } finally {
    player.stop();
  }
}

function getContext(canvas: HTMLCanvasElement | null) {
  return canvas?.getContext('2d', { willReadFrequently: true });
}

/** Shows the webcam or the chosen files, and passes their pixels to `onImage`. */
export function MediaView({
  frameIntervalMs,
  onError,
  onImage,
  source,
}: MediaViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const context = getContext(canvasRef.current);
    const controller = new AbortController();
    if (context) {
      drawMedia(source, context, controller.signal).catch((error: Error) =>
        reportError(error),
      );
    }
    return () => controller.abort();
  }, [source]);

  useFrameLoop(
    async () => {
      const context = getContext(canvasRef.current);
      if (context && context.canvas.width > 0) {
        const { height, width } = context.canvas;
        await onImage(context.getImageData(0, 0, width, height));
      }
    },
    { frameIntervalMs, onError },
  );

  return (
    <canvas
      className="camera-view"
      ref={canvasRef}
      style={source === 'webcam' ? { scale: '-1 1' } : undefined}
    />
  );
}
