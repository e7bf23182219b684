import type { Device, TestFile } from './support/device';

import { decode } from 'jpeg-js';
import jsQR from 'jsqr';
import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

import { CARD_SIZE_PX } from '@/domain/employees/cards';

import { openEmployeeList, openFirstEmployee } from './flows/employees';
import { submitPunch } from './flows/punch';
import { expect, test } from './support/fixtures';
import { pressForTransientText } from './support/time';

const ISSUED_TOKEN = '0123456789abcdef0123456789abcdef';
const CARD_HOLDER = { name: 'Amara Okafor', qrToken: ISSUED_TOKEN };
const BYTES_PER_PIXEL = 4;

function shareCard(device: Device) {
  return device.receiveFile(() => device.pressButton('Share card'));
}

/** Restarts on the Punch screen and holds `cardImage` up to the real QR decoder. */
async function scanCard(device: Device, cardImage: TestFile) {
  await device.reload();
  await device.pressButton('Use QR');
  await device.showCameraFiles([cardImage]);
}

/** jsQR reads one code in an image, so each card of the row is cropped first. */
function decodeCardRow(jpegBytes: Uint8Array) {
  const { data, height, width } = decode(jpegBytes);
  const cardWidth = CARD_SIZE_PX.width;
  return Array.from({ length: width / cardWidth }, (_, cardIndex) => {
    const pixels = new Uint8ClampedArray(cardWidth * height * BYTES_PER_PIXEL);
    for (let y = 0; y < height; y += 1) {
      const offset = (y * width + cardIndex * cardWidth) * BYTES_PER_PIXEL;
      pixels.set(
        data.subarray(offset, offset + cardWidth * BYTES_PER_PIXEL),
        y * cardWidth * BYTES_PER_PIXEL,
      );
    }
    return jsQR(pixels, cardWidth, height)?.data;
  });
}

/** Creates the PDF and resolves the text of every QR code in it. */
async function printAndDecodeCards(device: Device) {
  const { buffer } = await device.receiveFile(() =>
    device.pressButton('Create PDF'),
  );
  const { context } = await PDFDocument.load(buffer);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter(
      ({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'),
    )
    .flatMap(({ contents }) => decodeCardRow(contents));
}

test('the shared image of a new card records a punch', async ({
  device,
  page,
}) => {
  await openFirstEmployee(device, { employees: [{ name: '森川 葵' }] });
  await device.pressButton(/Issue QR card/);

  await scanCard(device, await shareCard(device));
  await page.getByText('Card recognised').waitFor();
  const resultText = await submitPunch(device, 'Clock In');

  expect(resultText).toContain('森川 葵');
  expect(await device.runSql('SELECT method FROM punches')).toEqual([
    { method: 'qr' },
  ]);
});

test('showing a card again keeps its token', async ({ device }) => {
  await openFirstEmployee(device, { employees: [CARD_HOLDER] });

  await device.pressButton(/Show card/);
  await shareCard(device);

  expect(await device.runSql('SELECT qrToken FROM employees')).toEqual([
    { qrToken: ISSUED_TOKEN },
  ]);
});

test('the image of a replaced card is refused', async ({ device, page }) => {
  await openFirstEmployee(device, { employees: [CARD_HOLDER] });
  await device.pressButton(/Show card/);
  const oldCardImage = await shareCard(device);
  await device.pressButton('Close');

  await device.pressButton('Replace');
  await pressForTransientText(page.getByText('Card replaced'), 'Replace card');
  await scanCard(device, oldCardImage);

  await expect(page.getByText('This card is no longer valid')).toBeVisible();
});

test.describe('the card PDF', () => {
  test.beforeEach(async ({ device }) => {
    await openEmployeeList(device, {
      employees: [
        CARD_HOLDER,
        { name: 'Łucja Żak' },
        { name: 'محمد العلي' },
        { name: '森川 葵' },
        { active: false, name: 'Gareth Pryce' },
      ],
    });
    await device.pressButton('Print all cards');
  });

  test('holds the stored card of every active employee', async ({ device }) => {
    const printedTokens = await printAndDecodeCards(device);

    const rows = await device.runSql(
      'SELECT qrToken FROM employees WHERE active ORDER BY id',
    );
    expect(printedTokens).toEqual(rows.map(({ qrToken }) => qrToken));
  });

  test('does not replace a card that was issued before', async ({ device }) => {
    expect(await printAndDecodeCards(device)).toContain(ISSUED_TOKEN);
  });

  test('can hold only the new cards', async ({ device, page }) => {
    await page
      .getByRole('radio', { name: 'Only those without a card' })
      .click();

    const printedTokens = await printAndDecodeCards(device);

    expect(printedTokens).toHaveLength(3);
    expect(printedTokens).not.toContain(ISSUED_TOKEN);
  });
});
