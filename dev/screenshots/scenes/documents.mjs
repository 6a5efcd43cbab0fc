import { PDFDocument, PDFHexString } from 'pdf-lib';
import {
  attachFile,
  openDocument,
  pickFiles,
} from '../../../e2e/support/documents.mjs';
import { createNumberedPdf } from '../../fixtures/createPdf.mjs';
import {
  configureDevice,
  defineScene,
  failRequests,
  goOffline,
  holdRequests,
  openFullReferral,
  openLongReferral,
  waitForText,
  withLongNames,
} from './steps.mjs';

const UPLOAD_URL = /\/referrals\/.*\/documents/;
const FILE_URL = /\/documents\/.*\/file/;

const openDocuments = defineScene(openFullReferral, 'Documents');
const openPacket = defineScene(openDocuments, 'Discharge packet');
const openScanner = defineScene(openDocuments, 'Scan');
const scanTwoPages = defineScene(
  openScanner,
  'Take photo',
  'Take photo',
  waitForText(/^2 pages$/),
);
const reviewScan = defineScene(scanTwoPages, 'Review');
const attachOrders = ({ page }) => attachFile(page, 'Wound care orders.pdf');
const queueOrders = defineScene(openDocuments, goOffline, attachOrders);
const waitForToastToClose = ({ page }) =>
  page.getByRole('alert').waitFor({ state: 'hidden' });
const returnToInbox = defineScene(
  queueOrders,
  waitForToastToClose,
  'Back',
  'Back',
);

const pickFile =
  (name, createContent) =>
  async ({ page }) =>
    pickFiles(page, 'File', {
      name,
      mimeType: 'application/octet-stream',
      buffer: await createContent(),
    });

const replaceDownload =
  createContent =>
  ({ page }) =>
    page.route(FILE_URL, async route =>
      route.fulfill({ body: await createContent() }),
    );

/** A PDF that asks for a password and accepts none. */
async function createLockedPdf() {
  const pdf = await PDFDocument.create();
  const hash = PDFHexString.of('00'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -1,
    O: hash,
    U: hash,
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export const DOCUMENT_SCENES = {
  documents: openDocuments,
  'documents-empty': defineScene(withLongNames, /Ng\b/, 'Documents'),
  'documents-long-names': defineScene(openLongReferral, 'Documents'),
  'documents-offline': queueOrders,
  'documents-uploading': defineScene(
    holdRequests(UPLOAD_URL),
    openDocuments,
    attachOrders,
  ),
  'documents-error': defineScene(
    failRequests(UPLOAD_URL, 415, 'unsupported_media_type'),
    openDocuments,
    attachOrders,
  ),
  'documents-attach': defineScene(
    openDocuments,
    pickFile('Insurance card.pdf', () => createNumberedPdf(1)),
    'Insurance card',
  ),
  'documents-refused': defineScene(
    openDocuments,
    pickFile('Notes.txt', () => Buffer.from('Notes')),
    waitForText("Can't add"),
  ),
  'documents-change-type': defineScene(
    openDocuments,
    'Change type of Discharge',
  ),
  'documents-remove': defineScene(queueOrders, 'Remove Wound'),
  'documents-unsaved-scan': defineScene(
    scanTwoPages,
    'Close scanner',
    'Finish later',
  ),

  'uploads-banner': returnToInbox,
  uploads: defineScene(returnToInbox, 'View files'),
  'uploads-empty': defineScene(
    returnToInbox,
    'View files',
    'Remove Wound',
    /^Remove$/,
  ),

  viewer: defineScene(openPacket, waitForText('1 of 40')),
  'viewer-photo': defineScene(
    openDocuments,
    goOffline,
    async ({ page }) => attachFile(page, 'Card.png', await page.screenshot()),
    waitForToastToClose,
    ({ page }) => openDocument(page, /^Card/),
  ),
  'viewer-go-to-page': defineScene(openPacket, 'Page 1 of'),
  'viewer-loading': defineScene(holdRequests(FILE_URL), openPacket),
  'viewer-error': defineScene(failRequests(FILE_URL), openPacket),
  'viewer-offline': defineScene(openDocuments, goOffline, 'Discharge packet'),
  'viewer-damaged': defineScene(
    replaceDownload(() => '%PDF-1.7'),
    openPacket,
    waitForText("can't be opened"),
  ),
  'viewer-password': defineScene(
    replaceDownload(createLockedPdf),
    openPacket,
    waitForText('needs a password'),
  ),
  'viewer-long-names': defineScene(
    openLongReferral,
    'Documents',
    'Discharge_summary',
    waitForText('1 of 1'),
  ),

  scanner: scanTwoPages,
  'scanner-empty': openScanner,
  'scanner-no-permission': defineScene(
    openDocuments,
    configureDevice({ cameraPermission: 'denied' }),
    'Scan',
  ),
  'scanner-review': reviewScan,
  'scanner-crop': defineScene(reviewScan, 'Crop'),
  'scanner-save': defineScene(reviewScan, 'Continue', 'Orders'),
  'scanner-delete-page': defineScene(reviewScan, 'Delete'),
  'scanner-leave': defineScene(reviewScan, 'Close scanner'),
};
