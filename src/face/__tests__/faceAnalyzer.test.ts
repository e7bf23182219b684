import type { CameraFrame } from '@/platform/cameraFrame';
import type { WholeFrame } from '../../../scripts/evaluation/readPhotoFrame';
import type { FaceAnalyzer } from '../faceAnalyzer';

import { yieldToEventLoop } from '@/utils/scheduling';

import {
  cropRegion,
  readSampleFrames,
  SAMPLE_PORTRAITS,
} from '../../../scripts/evaluation/samplePhotos';
import { loadNodeModel } from '../../../scripts/models/loadNodeModel';
import { createFaceAnalyzer } from '../faceAnalyzer';
import { computeMatchScore } from '../matching/score';

const [portrait, otherPortrait, twoPeople, wall] = readSampleFrames([
  ...SAMPLE_PORTRAITS.slice(0, 2),
  { height: 520, width: 700, x: 1070, y: 220 },
  { height: 200, width: 200, x: 0, y: 0 },
]);
const FACE_BOX = { height: 260, width: 260, x: 50, y: 110 };

let analyzer: FaceAnalyzer;

beforeAll(async () => {
  analyzer = await createFaceAnalyzer(loadNodeModel);
});

async function embedFrame(
  frame: CameraFrame,
  frameAnalyzer = analyzer,
): Promise<Float32Array> {
  const { face, hint } = await frameAnalyzer.analyzeFrame(frame);
  if (face === null) {
    throw new Error(`hint is ${hint}, expected a face`);
  }
  return frameAnalyzer.computeEmbedding(face);
}

async function scoreAgainstPortrait(frame: CameraFrame): Promise<number> {
  return computeMatchScore(await embedFrame(frame), await embedFrame(portrait));
}

function mapPixels(
  frame: WholeFrame,
  getLevel: (level: number, index: number) => number,
): WholeFrame {
  return {
    ...frame,
    region: { ...frame.region, pixels: frame.region.pixels.map(getLevel) },
  };
}

function mirrorFrame(frame: WholeFrame): WholeFrame {
  const mirroredFrame = mapPixels(frame, (_, index) => {
    const column = Math.floor(index / 4) % frame.width;
    return frame.region.pixels[index + (frame.width - 1 - 2 * column) * 4];
  });
  return { ...mirroredFrame, isMirrored: true };
}

describe('analyzeFrame with the real models', () => {
  it.each<[string, CameraFrame, string | null]>([
    ['a portrait', portrait, null],
    ['a wall', wall, 'no_face'],
    ['two people', twoPeople, 'multiple_faces'],
    [
      'an underexposed portrait',
      mapPixels(portrait, (level) => level / 10),
      'too_dark',
    ],
    [
      'a platform box around no face',
      { ...wall, faceBoxes: [{ height: 120, width: 120, x: 40, y: 40 }] },
      'no_face',
    ],
    [
      'a second platform box of similar size',
      {
        ...portrait,
        faceBoxes: [FACE_BOX, { height: 200, width: 200, x: 0, y: 0 }],
      },
      'multiple_faces',
    ],
    [
      'a small platform box in the background',
      {
        ...portrait,
        faceBoxes: [{ height: 90, width: 90, x: 0, y: 0 }, FACE_BOX],
      },
      null,
    ],
  ])('classifies %s', async (_, frame, expectedHint) => {
    const { hint } = await analyzer.analyzeFrame(frame);

    expect(hint).toBe(expectedHint);
  });
});

describe('computeEmbedding with the real models', () => {
  it('scores another person below the lowest threshold', async () => {
    expect(await scoreAgainstPortrait(otherPortrait)).toBeLessThan(0.55);
  });

  it.each<[string, CameraFrame]>([
    ['in dimmer light', mapPixels(portrait, (level) => level * 0.7)],
    ['in a mirrored frame', mirrorFrame(portrait)],
    [
      'from a platform box and a cropped region',
      {
        ...portrait,
        faceBoxes: [FACE_BOX],
        region: cropRegion(portrait.region, {
          height: 400,
          width: 330,
          x: 20,
          y: 50,
        }),
      },
    ],
  ])('recognises the same face %s', async (_, frame) => {
    expect(await scoreAgainstPortrait(frame)).toBeGreaterThan(0.9);
  });

  it('isolates overlapping calls from a model that reads its input late', async () => {
    const expected = [
      await embedFrame(portrait),
      await embedFrame(otherPortrait),
    ];
    const deferredAnalyzer = await createFaceAnalyzer(async (name) => {
      const model = await loadNodeModel(name);
      return {
        run: (input) => yieldToEventLoop().then(() => model.run(input)),
      };
    });

    const embeddings = await Promise.all(
      [portrait, otherPortrait].map((frame) =>
        embedFrame(frame, deferredAnalyzer),
      ),
    );

    expect(embeddings).toEqual(expected);
  });
});
