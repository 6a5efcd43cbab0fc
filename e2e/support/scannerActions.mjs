import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { expect } from './fixtures.mjs';
import { clickButton, startDrag } from './inboxActions.mjs';
import { selectRadio } from './referralDetail.mjs';

export const getHeading = (page, name) => page.getByRole('heading', { name });

export const getPageTab = (page, pageNumber) =>
  page.getByRole('tab', { name: `Page ${pageNumber}`, exact: true });

/** Starts on the Documents tab and ends on the review of the last page. */
export async function scanPages(page, pageCount) {
  await clickButton(page, 'Scan');
  for (let index = 0; index < pageCount; index += 1) {
    await clickButton(page, 'Take photo');
  }
  await clickButton(page, 'Review');
  await expect(
    getHeading(page, `Page ${pageCount} of ${pageCount}`),
  ).toBeVisible();
}

/** Drags a crop handle by fractions of the crop area's size, and applies the crop. */
export async function cropPage(page, handleLabel, { x, y }) {
  await clickButton(page, 'Crop');
  const area = await page.getByLabel('Crop area').boundingBox();
  await startDrag(page, page.getByLabel(handleLabel), {
    x: x * area.width,
    y: y * area.height,
  });
  await page.mouse.up();
  await clickButton(page, 'Apply');
}

export async function movePage(page, fromPageNumber, toPageNumber) {
  const thumbnail = getPageTab(page, fromPageNumber);
  const start = await thumbnail.boundingBox();
  const end = await getPageTab(page, toPageNumber).boundingBox();
  await thumbnail.hover();
  await page.mouse.down();
  // A long press starts the drag, which enlarges the thumbnail.
  await expect
    .poll(async () => (await thumbnail.boundingBox()).width)
    .toBeGreaterThan(start.width);
  await page.mouse.move(end.x + end.width / 2, end.y + end.height / 2, {
    steps: 12,
  });
  await page.mouse.up();
  await expect(getPageTab(page, toPageNumber)).toHaveAttribute(
    'aria-selected',
    'true',
  );
}

export async function saveScan(page, typeLabel) {
  await clickButton(page, 'Continue');
  await selectRadio(page, typeLabel);
  await clickButton(page, 'Save');
}

/** The height of each page of `pdfBytes` divided by its width. */
export async function listPageRatios(pdfBytes) {
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const ratios = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const pdfPage = await pdf.getPage(pageNumber);
    const { width, height } = pdfPage.getViewport({ scale: 1 });
    ratios.push(height / width);
  }
  await pdf.destroy();
  return ratios;
}
