import type { FaceCameraProps } from '@/platform/camera';
import type { CameraFrame } from '@/platform/cameraFrame';

import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { cameraFactory } from '@test/native/cameraFactory';
import {
  createFrame,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  undisposedObjects,
} from '@test/native/cameraFrames';
import {
  findRunningSession,
  getRunningOutput,
} from '@test/native/cameraSession';

import { FaceCamera } from '../FaceCamera';

const FACE_BOX = { height: 100, width: 80, x: 200, y: 250 };
const WHOLE_FRAME = { height: FRAME_HEIGHT, width: FRAME_WIDTH, x: 0, y: 0 };
const FRAME_TIMEOUT_MS = 10_000;

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const onError = jest.fn();
const onFrame = jest.fn<Promise<void>, [CameraFrame]>();

function createCamera(props: Partial<FaceCameraProps> = {}) {
  return (
    <FaceCamera
      frameIntervalMs={0}
      isActive
      onError={onError}
      onFrame={onFrame}
      {...props}
    />
  );
}

async function emitFrame(
  options: Parameters<typeof createFrame>[0] = {},
  output = getRunningOutput(),
) {
  await act(async () =>
    output.onFrame?.(createFrame({ faceBoxes: [FACE_BOX], ...options })),
  );
}

function getDeliveredFrame(): CameraFrame {
  return onFrame.mock.calls[0][0];
}

beforeEach(async () => {
  await renderAsync(createCamera());
});

describe('frame content', () => {
  it('has face boxes only on Android', async () => {
    await emitFrame();

    expect(getDeliveredFrame().faceBoxes).toEqual(
      Platform.select({ android: [FACE_BOX], ios: null }),
    );
  });

  it('is mirrored only when the session forces mirroring', async () => {
    await emitFrame();

    const mirrorMode = findRunningSession()?.connection?.outputs[1].mirrorMode;
    expect([mirrorMode, getDeliveredFrame().isMirrored]).toEqual(
      Platform.select({ android: ['auto', false], ios: ['on', true] }),
    );
  });

  it('has the region around the largest face on Android', async () => {
    await emitFrame({
      faceBoxes: [{ height: 50, width: 50, x: 0, y: 0 }, FACE_BOX],
    });

    expect(getDeliveredFrame().region).toMatchObject(
      Platform.select({
        android: { height: 200, width: 200, x: 140, y: 200 },
        default: WHOLE_FRAME,
      }),
    );
  });

  it('has a region that is clamped to the frame', async () => {
    await emitFrame({
      faceBoxes: [{ height: 500, width: 500, x: -10, y: 70 }],
    });

    expect(getDeliveredFrame().region).toMatchObject(WHOLE_FRAME);
  });

  it('has no pixels on Android when there is no face', async () => {
    await emitFrame({ faceBoxes: [] });

    expect(getDeliveredFrame().region?.pixels.length).toBe(
      Platform.select({
        android: undefined,
        ios: FRAME_WIDTH * FRAME_HEIGHT * 4,
      }),
    );
  });
});

describe('frame selection', () => {
  it.each([
    { elapsedMs: 99, expectedCount: 1 },
    { elapsedMs: 100, expectedCount: 2 },
  ])(
    'delivers $expectedCount of two frames that are $elapsedMs ms apart',
    async ({ elapsedMs, expectedCount }) => {
      await screen.rerenderAsync(createCamera({ frameIntervalMs: 100 }));

      await emitFrame();
      jest.advanceTimersByTime(elapsedMs);
      await emitFrame();

      expect(onFrame).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('drops frames while onFrame is pending', async () => {
    onFrame.mockReturnValueOnce(new Promise(jest.fn()));

    await emitFrame();
    await emitFrame();

    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  it.each([{ orientation: 'left' }, { isMirrored: true }])(
    'drops a frame with %p',
    async (options) => {
      await emitFrame(options);

      expect(onFrame).not.toHaveBeenCalled();
    },
  );

  it('drops a frame that arrives after deactivation', async () => {
    const output = getRunningOutput();
    await screen.rerenderAsync(createCamera({ isActive: false }));

    await emitFrame({}, output);

    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe('native resources', () => {
  it.each([
    ['delivered', {}],
    ['dropped', { orientation: 'left' }],
    ['unreadable', { pixelFormat: 'unknown' }],
  ])(
    'disposes a frame that is %s, and its images',
    async (_description, options) => {
      await emitFrame(options);

      expect(undisposedObjects.size).toBe(0);
    },
  );

  it('creates one frame output for all sessions', async () => {
    await screen.rerenderAsync(createCamera({ isActive: false }));
    await screen.rerenderAsync(createCamera({ frameIntervalMs: 500 }));

    expect(cameraFactory.createFrameOutput).toHaveBeenCalledTimes(1);
  });

  it('gives the frame resolution priority over the preview resolution', () => {
    expect(
      findRunningSession()?.connection?.constraints[0].resolutionBias,
    ).toBe(getRunningOutput());
  });
});

describe('errors', () => {
  it('reports an unreadable frame', async () => {
    await emitFrame({ pixelFormat: 'unknown' });

    expect(onError.mock.calls[0][0].message).toContain(
      'pixelFormat is unknown',
    );
  });

  it('continues after an unreadable frame', async () => {
    await emitFrame({ pixelFormat: 'unknown' });
    await emitFrame();

    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  it('reports a rejection of onFrame', async () => {
    const error = new Error('Inference failed');
    onFrame.mockRejectedValueOnce(error);

    await emitFrame();

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('continues after a rejection of onFrame', async () => {
    onFrame.mockRejectedValueOnce(new Error('Inference failed'));

    await emitFrame();
    await emitFrame();

    expect(onFrame).toHaveBeenCalledTimes(2);
  });

  it('reports no timeout while frames arrive', async () => {
    await emitFrame();

    jest.advanceTimersByTime(FRAME_TIMEOUT_MS);

    expect(onError).not.toHaveBeenCalled();
  });

  it('reports a timeout when the frames stop', async () => {
    await emitFrame();

    jest.advanceTimersByTime(2 * FRAME_TIMEOUT_MS);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports no timeout while inactive', async () => {
    await screen.rerenderAsync(createCamera({ isActive: false }));

    jest.advanceTimersByTime(FRAME_TIMEOUT_MS);

    expect(onError).not.toHaveBeenCalled();
  });
});
