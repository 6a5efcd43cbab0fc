import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { DocumentViewerScreen } from '../../../src/screens/documents/viewer/DocumentViewerScreen';
import { onlineChanged } from '../../../src/store/appStatusSlice';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  buildDocument,
  buildJsonResponse,
  deferTransfers,
  queueDocument,
} from '../../support/documents';
import { buildId, buildRecord } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderWithProviders';

const referralId = buildId();

let runtime;
let downloads;

async function openDocument({ isOnline = true, ...overrides } = {}) {
  const item = buildDocument({ referralId, ...overrides });
  const records = [
    buildRecord({ referral: { id: referralId }, documents: [item] }),
  ];
  runtime = await createTestRuntime({ records, isOnline });
  downloads = deferTransfers(runtime.device, 'downloadFile');
  await renderScreen(DocumentViewerScreen, runtime, {
    referralId,
    documentId: item.id,
  });
}

function resolveDownload() {
  const fileName = runtime.device.controls.addFile();
  downloads.at(-1).resolve({ status: 200, fileName, body: '' });
}

async function openDownloadedPdf() {
  await openDocument();
  await act(async () => resolveDownload());
}

const getPdfView = () => screen.getByTestId('pdf-view');
const listFileNames = () => runtime.device.files.listFileNames();

test('names the patient in the header', async () => {
  await openDocument({ type: 'orders' });

  expect(screen.getByText('Eleanor Vasquez · Orders')).toBeOnTheScreen();
});

describe('download', () => {
  test('shows its progress', async () => {
    await openDocument();

    act(() => downloads[0].onProgress({ loadedBytes: 512, totalBytes: 2048 }));

    expect(screen.getByText('25% of 2 KB')).toBeOnTheScreen();
  });

  test('Retry repeats a failed download', async () => {
    await openDocument();
    await act(async () =>
      downloads[0].resolve(
        buildJsonResponse(503, { code: 'storage_unavailable' }),
      ),
    );

    await pressButton('Retry');

    expect(downloads).toHaveLength(2);
  });

  test('starts on reconnect', async () => {
    await openDocument({ isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    act(() => runtime.store.dispatch(onlineChanged(true)));

    expect(downloads).toHaveLength(1);
  });

  test('an open document stays when the connection drops', async () => {
    await openDownloadedPdf();

    act(() => runtime.store.dispatch(onlineChanged(false)));

    expect(getPdfView()).toBeOnTheScreen();
  });

  test('closing deletes the copy', async () => {
    await openDownloadedPdf();

    await screen.unmountAsync();

    expect(await listFileNames()).toEqual([]);
  });

  test('closing mid-download aborts it', async () => {
    await openDocument();

    await screen.unmountAsync();

    expect(downloads[0].signal.aborted).toBe(true);
  });

  test('deletes a copy that completes as the viewer closes', async () => {
    await openDocument();

    resolveDownload();
    screen.unmount();
    await act(async () => {});

    expect(await listFileNames()).toEqual([]);
  });

  test('an unreadable document shows the error without a download', async () => {
    await openDocument({ pages: 0 });

    expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
    expect(downloads).toEqual([]);
  });
});

describe('a PDF', () => {
  beforeEach(openDownloadedPdf);

  async function jumpToPage(text) {
    fireEvent(getPdfView(), 'load', { pageCount: 40 });
    await pressButton('Page 1 of 40');
    await userEvent.type(screen.getByLabelText('Page number'), text);
    await pressButton('Go');
  }

  async function submitPassword(password) {
    fireEvent(getPdfView(), 'error', { kind: 'password' });
    await userEvent.type(screen.getByLabelText('Password'), password);
    await pressButton('Open');
  }

  test('jumps to a page', async () => {
    await jumpToPage(' 37 ');

    expect(screen.getByText('37 of 40')).toBeOnTheScreen();
  });

  test.each(['0', '41', '2.5', 'x'])('refuses to jump to %s', async text => {
    await jumpToPage(text);

    expect(screen.getByText('Enter a number from 1 to 40.')).toBeOnTheScreen();
  });

  test('shows the error for a corrupt file', () => {
    fireEvent(getPdfView(), 'error', { kind: 'corrupt' });

    expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
  });

  test('opens with the typed password', async () => {
    await submitPassword('secret');

    expect(getPdfView()).toHaveProp('password', 'secret');
  });

  test('asks again after a wrong password', async () => {
    await submitPassword('wrong');

    fireEvent(getPdfView(), 'error', { kind: 'password' });

    expect(screen.getByText("That password isn't right.")).toBeOnTheScreen();
  });
});

describe('a queued scan', () => {
  beforeEach(async () => {
    runtime = await createTestRuntime({ isOnline: false });
    const clientId = await queueDocument(runtime, { referralId, pageCount: 3 });
    await renderScreen(DocumentViewerScreen, runtime, { referralId, clientId });
  });

  const fireGesture = (testId, events) =>
    act(async () => fireGestureHandler(getByGestureTestId(testId), events));

  test('shows its pages offline', async () => {
    await pressButton('Next page');

    expect(screen.getByTestId('image-view')).toHaveProp('fileName', 'file-2');
  });

  test.each([
    [-120, '2 of 3'],
    [120, '1 of 3'],
  ])('a swipe by %i leads to %s', async (translationX, expectedText) => {
    await fireGesture('viewer-pan', [{ translationX: 0 }, { translationX }]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a double tap zooms in', async () => {
    await fireGesture('viewer-double-tap', [{ x: 0, y: 0 }]);

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  });

  test('a pinch stops at the largest zoom', async () => {
    await fireGesture('viewer-pinch', [
      { scale: 1 },
      { scale: 1 },
      { scale: 9 },
    ]);

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  });

  test('closing keeps its files', async () => {
    await screen.unmountAsync();

    expect(await listFileNames()).toHaveLength(3);
  });
});
