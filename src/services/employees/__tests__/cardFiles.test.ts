import { encode } from 'jpeg-js';
import { PDFDocument } from 'pdf-lib';

import { createKiosk, seedEmployee } from '@test/builders/device';

import { writeCardPdf } from '../cardFiles';

/** Two images of this size already need more than one append. */
const IMAGE_BYTE_LENGTH = 600_000;

async function captureCards() {
  const image = new Uint8Array(IMAGE_BYTE_LENGTH);
  image.set(encode({ data: Buffer.alloc(4), height: 1, width: 1 }).data);
  return image;
}

async function printCards(cardCount: number) {
  const kiosk = await createKiosk();
  const employees = await Promise.all(
    Array.from({ length: cardCount }, () => seedEmployee(kiosk)),
  );
  const progressFractions: number[] = [];
  const file = await writeCardPdf(
    { ...kiosk, captureCards },
    employees.map(({ id }) => id),
    (fraction) => progressFractions.push(fraction),
  );
  await file.deliver('share');
  return {
    bytes: new Uint8Array(kiosk.files.deliveredFiles[0].bytes),
    progressFractions,
  };
}

describe('writeCardPdf', () => {
  it.each([
    [1, 1],
    [9, 1],
    [10, 2],
  ])('puts %d cards on %d pages', async (cardCount, expectedPageCount) => {
    const { bytes } = await printCards(cardCount);

    const pdf = await PDFDocument.load(bytes, { throwOnInvalidObject: true });
    expect(pdf.getPageCount()).toBe(expectedPageCount);
  });

  it('reports progress after each row of cards', async () => {
    const { progressFractions } = await printCards(12);

    expect(progressFractions).toEqual([0.25, 0.5, 0.75, 1]);
  });
});
