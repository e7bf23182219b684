import { countFaceTemplates } from '@/data/faceTemplateRepository';
import { FACE_MODEL_ID } from '@/face/faceModel';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { limitDiskSpace } from '@test/faults/fullDisk';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';
import { buildFaceCapture, seedEnrolledEmployee } from '@test/punch/seedFace';

import { enrolFace } from '../enrolFace';
import { readFaceCipher } from '../faceKey';
import { readFaceTemplates } from '../faceTemplates';

const CAPTURE = buildFaceCapture('Amara');

let kiosk;
let employeeId: string;

beforeEach(async () => {
  kiosk = await createKiosk();
  ({ id: employeeId } = await seedEmployee(kiosk));
});

it('stores the capture with its consent time and model', async () => {
  await enrolFace(kiosk, employeeId, CAPTURE);

  const { templates } = await readFaceTemplates(
    kiosk.database,
    await readFaceCipher(kiosk),
  );
  expect(templates).toEqual([
    {
      ...CAPTURE,
      employeeId,
      enrolledAt: kiosk.clock.getTime(),
      modelId: FACE_MODEL_ID,
    },
  ]);
});

it('lets an employee enrol their own face again', async () => {
  await enrolFace(kiosk, employeeId, CAPTURE);

  await enrolFace(kiosk, employeeId, CAPTURE);

  expect(await countFaceTemplates(kiosk.database)).toBe(1);
});

it.each([
  [true, 'already enrolled for Amara.'],
  [false, 'already enrolled for Amara (inactive).'],
])(
  'refuses the face of another employee whose active flag is %s',
  async (active, expectedMessage) => {
    await seedEnrolledEmployee(kiosk, 'Amara', { active });

    await expect(enrolFace(kiosk, employeeId, CAPTURE)).rejects.toThrow(
      expectedMessage,
    );
  },
);

it('refuses a deleted employee', async () => {
  const { id } = await seedEmployee(kiosk, { deletedAt: 1 });

  await expect(enrolFace(kiosk, id, CAPTURE)).rejects.toThrow(
    'has been deleted',
  );
});

it('keeps the previous template when any statement fails', async () => {
  await enrolFace(kiosk, employeeId, CAPTURE);

  const violations = await listAtomicityViolations(kiosk, (services) =>
    enrolFace(services, employeeId, CAPTURE),
  );

  expect(violations).toEqual([]);
});

it('changes nothing on a full disk', async () => {
  await seedEnrolledEmployee(kiosk, 'Ben');
  limitDiskSpace(kiosk.sqlite);
  const expectedData = dumpDatabase(kiosk.sqlite);

  await expect(enrolFace(kiosk, employeeId, CAPTURE)).rejects.toThrow(
    'disk is full',
  );
  expect(dumpDatabase(kiosk.sqlite)).toEqual(expectedData);
});
