import { startUploadReminder } from '../../../src/services/uploads/uploadReminder';
import { appStateChanged } from '../../../src/store/appStatusSlice';
import { pickAttachments } from '../../../src/store/uploads/pickThunks';
import { removeUpload } from '../../../src/store/uploads/uploadThunks';
import { createTestRuntime } from '../../support/createTestRuntime';
import { queueDocument } from '../../support/documents';
import { buildId } from '../../support/factories';

let runtime;
let stopReminder;
let clientId;

const setAppState = appState =>
  runtime.store.dispatch(appStateChanged(appState));
const listNotifications = () => runtime.device.controls.listNotifications();

beforeEach(async () => {
  runtime = await createTestRuntime({ isOnline: false });
  stopReminder = startUploadReminder(runtime);
  clientId = await queueDocument(runtime, { referralId: buildId() });
});

afterEach(() => stopReminder());

test('leaving the app posts only the count of waiting files', () => {
  setAppState('background');

  expect(listNotifications()).toEqual([
    {
      id: 'files-waiting',
      title: '1 file waiting to upload',
      body: 'Open Porchlight when you have a connection to finish.',
    },
  ]);
});

test('posts nothing when no file is waiting', async () => {
  await runtime.store.dispatch(removeUpload(clientId));

  setAppState('background');

  expect(listNotifications()).toEqual([]);
});

test('posts nothing when a system picker covers the app', async () => {
  const pick = runtime.store.dispatch(pickAttachments('pickFiles'));

  setAppState('background');
  await pick;

  expect(listNotifications()).toEqual([]);
});

test('returning to the app cancels the notification', () => {
  setAppState('background');

  setAppState('active');

  expect(listNotifications()).toEqual([]);
});

test('a queue that empties in the background cancels the notification', async () => {
  setAppState('background');

  await runtime.store.dispatch(removeUpload(clientId));

  expect(listNotifications()).toEqual([]);
});
