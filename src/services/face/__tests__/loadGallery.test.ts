import { updateEmployee } from '@/data/employeeRepository';
import { deleteFaceTemplate } from '@/data/faceTemplateRepository';
import { updateSettings } from '@/data/settingsRepository';
import { createKiosk } from '@test/builders/device';
import { seedEnrolledEmployee } from '@test/punch/seedFace';

import { loadGallery } from '../loadGallery';

let kiosk;

async function listGalleryIds() {
  return (await loadGallery(kiosk))?.employeeIds;
}

beforeEach(async () => {
  kiosk = await createKiosk();
  await seedEnrolledEmployee(kiosk, 'Amara', { id: 'amara' });
  await seedEnrolledEmployee(kiosk, 'Ben', { id: 'ben' });
});

it('includes every active employee on a kiosk', async () => {
  expect(await listGalleryIds()).toEqual(['amara', 'ben']);
});

it('excludes an inactive employee', async () => {
  await updateEmployee(kiosk.database, 'ben', { active: false });

  expect(await listGalleryIds()).toEqual(['amara']);
});

it('excludes a removed face', async () => {
  await deleteFaceTemplate(kiosk.database, 'ben');

  expect(await listGalleryIds()).toEqual(['amara']);
});

describe('in personal mode', () => {
  beforeEach(() =>
    updateSettings(kiosk.database, {
      mode: 'personal',
      ownerEmployeeId: 'ben',
    }),
  );

  it('includes the colleagues, so that the match margin applies', async () => {
    expect(await listGalleryIds()).toEqual(['amara', 'ben']);
  });

  it('is empty when the owner has no face', async () => {
    kiosk.sqlite.run("DELETE FROM faceTemplates WHERE employeeId = 'ben'");

    expect(await listGalleryIds()).toEqual([]);
  });
});

it('excludes a template of another model', async () => {
  kiosk.sqlite.run(
    "UPDATE faceTemplates SET modelId = 'other' WHERE employeeId = 'ben'",
  );

  expect(await listGalleryIds()).toEqual(['amara']);
});

it('keeps the other faces when one template is damaged', async () => {
  kiosk.sqlite.run(
    "UPDATE faceTemplates SET iv = zeroblob(12) WHERE employeeId = 'amara'",
  );

  expect(await listGalleryIds()).toEqual(['ben']);
});

it('resolves null when the key is unreadable', async () => {
  kiosk.keyStore.isUnreadable = true;

  expect(await loadGallery(kiosk)).toBeNull();
});
