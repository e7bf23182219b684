import type { FaceCameraProps } from '@/platform/camera';

import { useServices } from '@/context/services';
import { useIsScreenActive } from '@/hooks/camera/useIsScreenActive';
import { useAppSelector } from '@/store';
import { selectIsPersonPresent } from '@/store/punchFlow/selectors';

/** Shorter than a blink. */
const TRACKING_FRAME_INTERVAL_MS = 60;
const IDLE_FRAME_INTERVAL_MS = 300;

export function FacePreview(
  props: Pick<FaceCameraProps, 'onError' | 'onFrame'>,
) {
  const { FaceCamera } = useServices().camera;
  const isScreenActive = useIsScreenActive();
  const isPersonPresent = useAppSelector(selectIsPersonPresent);
  return (
    <FaceCamera
      {...props}
      frameIntervalMs={
        isPersonPresent ? TRACKING_FRAME_INTERVAL_MS : IDLE_FRAME_INTERVAL_MS
      }
      isActive={isScreenActive}
    />
  );
}
