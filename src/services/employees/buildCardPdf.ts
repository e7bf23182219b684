import type { PDFPage } from 'pdf-lib';

import { grayscale, PageSizes, PDFDocument, PrintScaling } from 'pdf-lib';

import {
  CARD_DPI,
  CARD_SIZE_PX,
  PAGE_COLUMN_COUNT,
  PAGE_ROW_COUNT,
} from '@/domain/employees/cards';
import { splitIntoBatches } from '@/utils/collections';

// Every length is in PDF points, from the bottom left corner of the page.
const POINTS_PER_PIXEL = 72 / CARD_DPI;
const CARD_WIDTH = CARD_SIZE_PX.width * POINTS_PER_PIXEL;
const CARD_HEIGHT = CARD_SIZE_PX.height * POINTS_PER_PIXEL;
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;

// The grid is 163 × 256 mm and centred, so it also fits Letter paper at full size.
const GRID_LEFT = (PAGE_WIDTH - PAGE_COLUMN_COUNT * CARD_WIDTH) / 2;
const GRID_TOP = (PAGE_HEIGHT + PAGE_ROW_COUNT * CARD_HEIGHT) / 2;

const CUT_LINE_OVERHANG = 12;
const CUT_LINE_STYLE = {
  color: grayscale(0.55),
  dashArray: [3, 3],
  thickness: 0.5,
};

function drawCutLines(page: PDFPage, rowCount: number): void {
  const gridRight = GRID_LEFT + PAGE_COLUMN_COUNT * CARD_WIDTH;
  const gridBottom = GRID_TOP - rowCount * CARD_HEIGHT;
  for (let index = 0; index <= PAGE_COLUMN_COUNT; index += 1) {
    const x = GRID_LEFT + index * CARD_WIDTH;
    page.drawLine({
      ...CUT_LINE_STYLE,
      end: { x, y: gridBottom - CUT_LINE_OVERHANG },
      start: { x, y: GRID_TOP + CUT_LINE_OVERHANG },
    });
  }
  for (let index = 0; index <= rowCount; index += 1) {
    const y = GRID_TOP - index * CARD_HEIGHT;
    page.drawLine({
      ...CUT_LINE_STYLE,
      end: { x: gridRight + CUT_LINE_OVERHANG, y },
      start: { x: GRID_LEFT - CUT_LINE_OVERHANG, y },
    });
  }
}

/** Lays out `rowImages`, each a JPEG of one row of cards, on A4 pages with cut lines. */
export async function buildCardPdf(
  rowImages: Uint8Array[],
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle('QR cards');
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  for (const pageImages of splitIntoBatches(rowImages, PAGE_ROW_COUNT)) {
    const page = pdf.addPage(PageSizes.A4);
    for (const [rowIndex, jpegBytes] of pageImages.entries()) {
      const image = await pdf.embedJpg(jpegBytes);
      page.drawImage(image, {
        ...image.scale(POINTS_PER_PIXEL),
        x: GRID_LEFT,
        y: GRID_TOP - (rowIndex + 1) * CARD_HEIGHT,
      });
    }
    drawCutLines(page, pageImages.length);
  }
  return pdf.save({ useObjectStreams: false });
}
