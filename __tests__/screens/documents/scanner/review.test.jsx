import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { referralsRemoved } from '../../../../src/store/referrals/recordsSlice';
import { selectUploads } from '../../../../src/store/uploads/uploadSelectors';
import { pressButton } from '../../../support/interactions';
import { renderScanner } from '../../../support/renderScanner';
import { getPages } from '../../../support/scans';

const findHeading = name => screen.findByRole('heading', { name });
const findPreviousScreen = () => screen.findByRole('button', { name: 'Scan' });

async function chooseType(name) {
  await pressButton('Continue');
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('opens an unsaved scan on its first page', async () => {
  await renderScanner({ pageCount: 3 });

  expect(await findHeading('Page 1 of 3')).toBeOnTheScreen();
});

test('moves a page through an accessibility action', async () => {
  const { runtime, referralId, pages } = await renderScanner({ pageCount: 3 });

  fireEvent(
    screen.getByRole('tab', { name: 'Page 1' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'moveLater' },
    },
  );

  expect(getPages(runtime, referralId)).toEqual([pages[1], pages[0], pages[2]]);
});

test('deletes the selected page after a confirmation', async () => {
  const { runtime, referralId, pages } = await renderScanner({ pageCount: 3 });
  await userEvent.press(screen.getByRole('tab', { name: 'Page 2' }));

  await pressButton('Delete');
  await pressButton('Delete page');

  await findHeading('Page 2 of 2');
  expect(getPages(runtime, referralId)).toEqual([pages[0], pages[2]]);
});

test('returns to the camera when the only page is deleted', async () => {
  await renderScanner({ pageCount: 1 });

  await pressButton('Delete');
  await pressButton('Delete page');

  expect(await findHeading('Scan paperwork')).toBeOnTheScreen();
});

test('a retake replaces the page and returns to it', async () => {
  const { runtime, referralId, pages } = await renderScanner({ pageCount: 2 });

  await pressButton('Retake');
  await pressButton('Take photo');

  await findHeading('Page 1 of 2');
  expect(getPages(runtime, referralId)[0].source).not.toEqual(pages[0].source);
});

test('a canceled retake keeps the page', async () => {
  const { runtime, referralId, pages } = await renderScanner({ pageCount: 1 });

  await pressButton('Retake');
  await pressButton('Cancel retake');

  expect(getPages(runtime, referralId)).toEqual(pages);
});

test('disables Save until a type is chosen', async () => {
  await renderScanner({ pageCount: 1 });

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saves offline under the typed name and closes', async () => {
  const { runtime } = await renderScanner({ pageCount: 1, isOnline: false });
  await chooseType('Orders');
  await userEvent.type(screen.getByLabelText('Name (optional)'), 'Wound care');

  await pressButton('Save');

  await findPreviousScreen();
  expect(selectUploads(runtime.store.getState())).toMatchObject([
    { type: 'orders', name: 'Wound care' },
  ]);
});

test('a Save that failed can be repeated', async () => {
  const { runtime } = await renderScanner({ pageCount: 1 });
  await chooseType('Orders');
  await act(runtime.flushStore);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const write = jest
    .spyOn(runtime.keyValueStore, 'setMany')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Save');
  await screen.findByRole('alert');
  write.mockRestore();

  await pressButton('Save');

  await findPreviousScreen();
  expect(selectUploads(runtime.store.getState())).toHaveLength(1);
});

test('says when access to the referral is lost', async () => {
  const { runtime, referralId } = await renderScanner({ pageCount: 1 });

  await act(async () => runtime.store.dispatch(referralsRemoved([referralId])));

  expect(
    await findHeading('This referral is no longer available'),
  ).toBeOnTheScreen();
});

describe('leaving', () => {
  test('asks nothing without pages', async () => {
    await renderScanner();

    await pressButton('Close scanner');

    expect(await findPreviousScreen()).toBeOnTheScreen();
  });

  test('Keep scanning stays in the scanner', async () => {
    await renderScanner({ pageCount: 1 });

    await pressButton('Close scanner');
    await pressButton('Keep scanning');

    expect(await findHeading('Page 1 of 1')).toBeOnTheScreen();
  });

  test.each([
    ['Finish later', 3],
    ['Discard scan', 0],
  ])(
    '%s closes the scanner and leaves %i files',
    async (label, expectedFileCount) => {
      const { runtime } = await renderScanner({ pageCount: 1 });

      await pressButton('Close scanner');
      await pressButton(label);

      await findPreviousScreen();
      await waitFor(async () =>
        expect(await runtime.device.files.listFileNames()).toHaveLength(
          expectedFileCount,
        ),
      );
    },
  );
});
