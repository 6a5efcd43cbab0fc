import { attachFile, pickFiles } from '../../../e2e/support/documents.mjs';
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
const scanTwoPages = defineScene(openScanner, 'Take photo', 'Take photo');
const reviewScan = defineScene(scanTwoPages, 'Review');
const attachOrders = ({ page }) => attachFile(page, 'Wound care orders.pdf');
const queueOrders = defineScene(openDocuments, goOffline, attachOrders);

const pickFile =
  (name, createContent) =>
  async ({ page }) =>
    pickFiles(page, 'File', {
      name,
      mimeType: 'application/octet-stream',
      buffer: await createContent(),
    });

const sendDamagedFile = ({ page }) =>
  page.route(FILE_URL, route => route.fulfill({ body: '%PDF-1.7' }));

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

  'uploads-banner': defineScene(queueOrders, 'Back', 'Back'),
  uploads: defineScene(queueOrders, 'Back', 'Back', 'View files'),
  'uploads-empty': defineScene(
    queueOrders,
    'Back',
    'Back',
    'View files',
    'Remove Wound',
    /^Remove$/,
  ),

  viewer: defineScene(openPacket, waitForText('1 of 40')),
  'viewer-go-to-page': defineScene(openPacket, 'Page 1 of'),
  'viewer-loading': defineScene(holdRequests(FILE_URL), openPacket),
  'viewer-error': defineScene(failRequests(FILE_URL), openPacket),
  'viewer-offline': defineScene(openDocuments, goOffline, 'Discharge packet'),
  'viewer-damaged': defineScene(
    sendDamagedFile,
    openPacket,
    waitForText("can't be opened"),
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
