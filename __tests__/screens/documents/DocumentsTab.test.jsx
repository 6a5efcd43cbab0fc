import { act, screen, userEvent } from '@testing-library/react-native';

import { DocumentsTab } from '../../../src/screens/documents/DocumentsTab';
import {
  activeUploadChanged,
  uploadProgressed,
} from '../../../src/store/uploads/uploadActivitySlice';
import { uploadRefused } from '../../../src/store/uploads/uploadQueueSlice';
import { selectUploads } from '../../../src/store/uploads/uploadSelectors';
import { createTestRuntime } from '../../support/createTestRuntime';
import {
  addScanPage,
  buildDocument,
  PDF_BYTES,
  queueDocument,
} from '../../support/documents';
import { buildId, buildRecord } from '../../support/factories';
import { pressButton, pressRadio } from '../../support/interactions';
import { renderWithProviders } from '../../support/renderWithProviders';

const referralId = buildId();

let runtime;

async function renderTab({ documents = [], isOnline = true, prepare } = {}) {
  const records = [buildRecord({ referral: { id: referralId }, documents })];
  runtime = await createTestRuntime({ records, isOnline });
  await prepare?.();
  return renderWithProviders(<DocumentsTab referralId={referralId} />, runtime);
}

const getUploads = () => selectUploads(runtime.store.getState());
const listFileNames = () => runtime.device.files.listFileNames();

describe('uploaded documents', () => {
  const PACKET = buildDocument({ referralId });

  test('shows the empty state', async () => {
    await renderTab();

    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  test('shows the type, pages, uploader and state', async () => {
    await renderTab({ documents: [PACKET] });

    expect(screen.getByLabelText(PACKET.name)).toHaveTextContent(
      /Orders · 40 pages.*Marcus Bell.*Uploaded/,
    );
  });

  test.each([
    ['Unreadable', { pages: 0 }],
    ['Password protected', { pages: 0, isPasswordProtected: true }],
  ])('marks a document as %s', async (expectedText, overrides) => {
    await renderTab({ documents: [{ ...PACKET, ...overrides }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("shows the server's thumbnail", async () => {
    const bytes = new ArrayBuffer(4);
    await renderTab({
      documents: [{ ...PACKET, hasThumbnail: true }],
      prepare: () =>
        runtime.server.setResponse(
          `GET /documents/${PACKET.id}/thumbnail`,
          bytes,
        ),
    });

    expect(
      screen.getByTestId('image-view', { includeHiddenElements: true }),
    ).toHaveProp('bytes', bytes);
  });

  test('opens the viewer', async () => {
    const { onNavigate } = await renderTab({ documents: [PACKET] });

    await userEvent.press(screen.getByText(PACKET.name));

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'DocumentViewer',
      params: { referralId, documentId: PACKET.id },
    });
  });

  test('shows a corrected type', async () => {
    await renderTab({ documents: [PACKET] });
    runtime.server.setResponse(`PATCH /documents/${PACKET.id}`, ({ body }) => ({
      ...PACKET,
      ...body,
    }));

    await pressButton(`Change type of ${PACKET.name}`);
    await pressRadio(/Face sheet/);
    await pressButton('Save');

    expect(await screen.findByText('Face sheet · 40 pages')).toBeOnTheScreen();
  });

  test("says why the type can't be corrected offline", async () => {
    await renderTab({ documents: [PACKET], isOnline: false });

    await pressButton(`Change type of ${PACKET.name}`);

    expect(
      screen.getByText("The type can't be changed offline"),
    ).toBeOnTheScreen();
  });
});

describe('attaching', () => {
  const ORDERS_FILE = { originalName: 'Signed orders.PDF', bytes: PDF_BYTES };

  async function pickFiles(...files) {
    await renderTab({ isOnline: false });
    runtime.device.controls.setPickedFiles(files);
    await pressButton('File');
  }

  test('queues a file offline under its own name', async () => {
    await pickFiles(ORDERS_FILE);

    await pressRadio('Orders');
    await pressButton('Save');

    expect(getUploads()).toMatchObject([
      { referralId, type: 'orders', name: 'Signed orders' },
    ]);
  });

  test('Photo opens the photo picker', async () => {
    await renderTab();
    const pickPhotos = jest.spyOn(runtime.device.pickers, 'pickPhotos');

    await pressButton('Photo');

    expect(pickPhotos).toHaveBeenCalledTimes(1);
  });

  test('queues each of several files under its typed name', async () => {
    await pickFiles({}, {});

    await userEvent.type(screen.getByLabelText('Name 2'), 'Back');
    await pressRadio('Insurance card');
    await pressButton('Save');

    await screen.findByText('Back');
    expect(getUploads()).toMatchObject([
      { name: 'Insurance card' },
      { name: 'Back' },
    ]);
  });

  test('disables Save until a type is chosen', async () => {
    await pickFiles(ORDERS_FILE);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('names a refused file and the cause', async () => {
    await pickFiles({ ...ORDERS_FILE, sizeBytes: 30_000_000 });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Signed orders.PDF.*25 MB/,
    );
  });

  test('closing the sheet deletes the picked copy', async () => {
    await pickFiles(ORDERS_FILE);

    await pressButton('Close');

    expect(await listFileNames()).toEqual([]);
  });

  test('deletes a file that is picked after the screen is gone', async () => {
    await renderTab();
    let resolvePick;
    jest.spyOn(runtime.device.pickers, 'pickFiles').mockReturnValue(
      new Promise(resolve => {
        resolvePick = resolve;
      }),
    );
    await pressButton('File');
    screen.unmount();

    await act(async () =>
      resolvePick([{ fileName: runtime.device.controls.addFile() }]),
    );

    expect(await listFileNames()).toEqual([]);
  });

  test('offers to resume an unsaved scan', async () => {
    const { onNavigate } = await renderTab({
      prepare: () => addScanPage(runtime, referralId),
    });

    await pressButton('Resume');

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'Scanner',
      params: { referralId },
    });
  });
});

describe('queued documents', () => {
  const clientId = buildId();

  const renderQueued = (...actions) =>
    renderTab({
      async prepare() {
        await queueDocument(runtime, { referralId, clientId });
        actions.forEach(action => runtime.store.dispatch(action));
      },
    });
  const renderFailed = failureCode =>
    renderQueued(uploadRefused({ clientId, failureCode }));

  test("shows an upload's progress", async () => {
    await renderQueued(activeUploadChanged(clientId), uploadProgressed(0.42));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 42,
    });
  });

  test('Retry queues a failed document again', async () => {
    await renderFailed('upload_attempts_exhausted');

    await pressButton('Retry');

    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  test('offers no Retry when the file itself was refused', async () => {
    await renderFailed('unsupported_media_type');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('Remove deletes the document after a confirmation', async () => {
    await renderFailed('unsupported_media_type');

    await pressButton('Remove');
    await userEvent.press(
      screen.getAllByRole('button', { name: 'Remove' }).at(-1),
    );

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
    expect(await listFileNames()).toEqual([]);
  });
});
