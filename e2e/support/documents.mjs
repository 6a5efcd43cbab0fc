import { createNumberedPdf } from './fixtures.mjs';
import { clickButton } from './inboxActions.mjs';
import { selectRadio } from './referralDetail.mjs';

export const getDocumentCard = (page, name) =>
  page.getByRole('group', { name, exact: true });

export const openDocument = (page, name) =>
  getDocumentCard(page, name).getByRole('button').first().click();

/** Presses Photo or File on the Documents tab and picks `files`, as Playwright's `setFiles` takes them. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Picks one file, a 2-page PDF by default, and saves it as Orders. */
export async function attachFile(page, name, content) {
  const buffer = content ?? (await createNumberedPdf(2));
  await pickFiles(page, 'File', {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
  await selectRadio(page, 'Orders');
  await clickButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
