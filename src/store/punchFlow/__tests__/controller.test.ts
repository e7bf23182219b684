import { createAppStore } from '@/store';

import { createFaceAnalyzer } from '@/face/faceAnalyzer';
import { createRecognitionSession } from '@/face/recognition/recognitionSession';
import { loadGallery } from '@/services/face/loadGallery';
import { yieldToEventLoop } from '@/utils/scheduling';
import { createFaceSimulator } from '@dev/simulation/faceSimulator';
import { createKiosk } from '@test/builders/device';
import {
  buildBlink,
  buildTurn,
  FRAME_INTERVAL_MS,
  repeatScene,
} from '@test/face/scenes';
import { buildPunchRequest, listAllPunches } from '@test/punch/punches';
import { seedEnrolledEmployee } from '@test/punch/seedFace';

import { createPunchController } from '../controller';

const AMARA = { identity: 'amara' };
const AMARA_PHOTO = { ...AMARA, isPhoto: true };
const BEN = { identity: 'ben' };

const simulator = createFaceSimulator();
let kiosk;
let controller;

async function playClip(clip) {
  for (const scene of clip) {
    kiosk.clock.advanceTime(FRAME_INTERVAL_MS);
    await controller.processFrame(simulator.renderFrame(scene));
  }
}

async function listPunchedIds() {
  return (await listAllPunches(kiosk)).map(({ employeeId }) => employeeId);
}

beforeEach(async () => {
  kiosk = { ...(await createKiosk()), playFeedback: jest.fn() };
  await seedEnrolledEmployee(kiosk, 'amara', { id: 'amara' });
  await seedEnrolledEmployee(kiosk, 'ben', { id: 'ben' });
  const session = createRecognitionSession({
    analyzer: await createFaceAnalyzer(simulator.loadModel),
    gallery: await loadGallery(kiosk),
    livenessLevel: 'standard',
    matchThreshold: 0.6,
    pickTurnDirection: () => 'left',
  });
  controller = createPunchController(kiosk, createAppStore(), session);
});

it('punches a recognised, live face without another frame', async () => {
  await playClip([...repeatScene(AMARA), ...buildBlink(AMARA)]);

  await controller.startTap('in');

  expect(await listPunchedIds()).toEqual(['amara']);
});

it('punches the first face that appears after a tap', async () => {
  await controller.startTap('in');

  await playClip([{}, ...repeatScene(AMARA), ...buildBlink(AMARA)]);

  expect(await listPunchedIds()).toEqual(['amara']);
});

it.each([
  ['a still photo', repeatScene(AMARA_PHOTO, 30)],
  ['a tilted photo', buildTurn(AMARA_PHOTO, 30)],
  [
    'a switch between two photos',
    [...repeatScene(AMARA), ...repeatScene({ ...AMARA, yawDeg: 30 })],
  ],
  [
    'a photo and then a colleague’s blink',
    [
      ...repeatScene(AMARA_PHOTO),
      ...buildBlink(BEN),
      ...repeatScene(AMARA_PHOTO),
    ],
  ],
  [
    'a colleague who arrives after the tapper left',
    [AMARA, {}, ...repeatScene(BEN), ...buildBlink(BEN)],
  ],
  [
    'a colleague who replaces the tapper between two frames',
    [AMARA, ...repeatScene(BEN), ...buildBlink(BEN)],
  ],
])('stores no punch for %s', async (_description, clip) => {
  await controller.startTap('in');

  await playClip(clip);

  expect(await listPunchedIds()).toEqual([]);
});

describe('with Amara recognised and live', () => {
  beforeEach(() => playClip([...repeatScene(AMARA), ...buildBlink(AMARA)]));

  it('punches Ben when she has left before he taps', async () => {
    await playClip([{}]);

    await controller.startTap('in');
    await playClip([...repeatScene(BEN), ...buildBlink(BEN)]);

    expect(await listPunchedIds()).toEqual(['ben']);
  });

  it('stores no punch when Ben taps while her name is still showing', async () => {
    await playClip([BEN]);

    await controller.startTap('in');

    expect(await listPunchedIds()).toEqual([]);
  });

  it('acknowledges a double tap once', async () => {
    await Promise.all([controller.startTap('in'), controller.startTap('in')]);
    await yieldToEventLoop();

    expect(kiosk.playFeedback.mock.calls).toEqual([['success']]);
  });

  it('stores one punch for simultaneous face and QR results', async () => {
    const pendingTap = controller.startTap('in');
    controller.submitRequest(
      buildPunchRequest('amara', 'in', { method: 'qr' }),
    );
    await pendingTap;

    expect(await listPunchedIds()).toEqual(['amara']);
  });

  it('signals a failure when the write fails', async () => {
    kiosk.sqlite.run('PRAGMA query_only = ON');

    await controller.startTap('in');
    await yieldToEventLoop();

    expect(kiosk.playFeedback.mock.calls).toEqual([['failure']]);
  });

  it('needs new liveness evidence for her next punch', async () => {
    await controller.startTap('in');
    await yieldToEventLoop();
    controller.dismissResult();
    kiosk.clock.shiftWallClock(60_000);

    await playClip(repeatScene(AMARA_PHOTO));
    await controller.startTap('out');

    expect(await listPunchedIds()).toEqual(['amara']);
  });
});
