import { screen } from '@testing-library/react-native';

import { Button } from '../../src/components/common';
import { useSignOut } from '../../src/hooks/useSignOut';
import { draftChanged } from '../../src/store/chat/unsentSlice';
import { createTestRuntime } from '../support/createTestRuntime';
import { addScanPage, queueDocument } from '../support/documents';
import { buildId } from '../support/factories';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderWithProviders';

function SignOutButton() {
  return <Button label="Leave" onPress={useSignOut()} />;
}

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime({ isOnline: false });
  await queueDocument(runtime, { referralId: buildId() });
  addScanPage(runtime, buildId());
  addScanPage(runtime, buildId());
  runtime.store.dispatch(draftChanged({ referralId: buildId(), text: 'Call' }));
  await renderScreen(SignOutButton, runtime);
  await pressButton('Leave');
});

test('states the count of waiting files, scan pages and messages', () => {
  expect(
    screen.getByText(
      /1 file waiting to upload, 2 unsaved scan pages and 1 unsent message will be deleted/,
    ),
  ).toBeOnTheScreen();
});

test('confirming deletes them', async () => {
  await pressButton('Delete and sign out');

  expect(await runtime.device.files.listFileNames()).toEqual([]);
});

test('canceling keeps them', async () => {
  await pressButton('Cancel');

  expect(await runtime.device.files.listFileNames()).toHaveLength(7);
});
