import type { Box } from '@/platform/cameraFrame';
import type { Device } from './support/device';

import { encode } from 'jpeg-js';

import {
  readSampleFrames,
  SAMPLE_PORTRAITS,
} from '../../scripts/evaluation/samplePhotos';
import { listStoredPunches, openFaceEnrolment } from './flows/punch';
import { expect, test } from './support/fixtures';
import { operatePanel } from './support/panel';
import { pauseClock } from './support/time';

const EMPLOYEE_NAME = 'Sample Employee';
const [ENROLMENT_CROP, OTHER_PERSON_CROP] = SAMPLE_PORTRAITS;
/** The enrolled person in the same photo, smaller and off centre. */
const PUNCH_CROP = { height: 600, width: 480, x: 60, y: 390 };

const RECOGNITION_FRAME_MS = 200;
/** A still photo shows one pose, so each other pose is captured only after its timeout. */
const ENROLMENT_FRAME_MS = 1000;

async function choosePhoto(device: Device, crop: Box) {
  const [{ height, region, width }] = readSampleFrames([crop]);
  const { data: buffer } = encode({ data: region.pixels, height, width }, 90);
  await operatePanel(device.page, () =>
    device.chooseFile(() => device.pressButton('Files…'), {
      buffer,
      mimeType: 'image/jpeg',
      name: 'portrait.jpg',
    }),
  );
}

/** Advances the clock one frame at a time until `text` shows, so that the machine's speed has no effect. */
async function playFramesUntil(
  { page }: Device,
  text: string,
  frameMs: number,
) {
  await expect(async () => {
    await page.clock.fastForward(frameMs);
    expect(await page.getByText(text).isVisible()).toBe(true);
  }).toPass({ intervals: [50], timeout: 60_000 });
}

async function tapClockInWithPhoto(device: Device, crop: Box) {
  await choosePhoto(device, crop);
  await pauseClock(device.page);
  await device.pressButton('Clock In');
}

test.use({ previewOptions: { isPanelHidden: false } });

test.beforeEach(async ({ device, page }) => {
  await device.open({
    employees: [{ name: EMPLOYEE_NAME }],
    // A still photo cannot pass the photo check.
    settings: { livenessLevel: 'off' },
  });
  await openFaceEnrolment(device, EMPLOYEE_NAME);
  await choosePhoto(device, ENROLMENT_CROP);
  await device.pressButton('Agree and continue');
  await page.getByText(/[1-4] of 5 captured/).waitFor({ timeout: 60_000 });
  await playFramesUntil(
    device,
    `Face enrolled for ${EMPLOYEE_NAME}`,
    ENROLMENT_FRAME_MS,
  );
  await device.setScene({});
  await device.pressButton('Back');
  await device.pressButton('Back');
  await device.pressButton('Lock');
});

test('the real models recognise the enrolled person', async ({ device }) => {
  await tapClockInWithPhoto(device, PUNCH_CROP);

  await playFramesUntil(device, 'Clocked in', RECOGNITION_FRAME_MS);

  expect(await listStoredPunches(device)).toEqual([
    { method: 'face', name: EMPLOYEE_NAME, type: 'in' },
  ]);
});

test('the real models refuse another person', async ({ device }) => {
  await tapClockInWithPhoto(device, OTHER_PERSON_CROP);

  await playFramesUntil(device, 'Not recognised', RECOGNITION_FRAME_MS);

  expect(await listStoredPunches(device)).toEqual([]);
});
