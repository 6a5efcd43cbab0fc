import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { FULL_CROP } from '../../../../src/utils/cropGeometry';
import { pressButton } from '../../../support/interactions';
import { renderScanner } from '../../../support/renderScanner';
import { getPages } from '../../../support/scans';

// Shows an upright photo at 300 by 400.
const FRAME_LAYOUT = { width: 376, height: 600 };

let runtime;
let referralId;

beforeEach(async () => {
  ({ runtime, referralId } = await renderScanner({ pageCount: 1 }));
});

const getCrop = () => getPages(runtime, referralId)[0].crop;

const waitForReview = () =>
  waitFor(() =>
    expect(screen.getByRole('button', { name: 'Crop' })).toBeEnabled(),
  );

async function openCrop() {
  await pressButton('Crop');
  fireEvent(screen.getByTestId('fitted-frame'), 'layout', {
    nativeEvent: { layout: FRAME_LAYOUT },
  });
}

async function applyCrop() {
  await pressButton('Apply');
  await waitForReview();
}

const runHandleAction = (name, actionName) =>
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('dragging a corner crops the page', async () => {
  await openCrop();
  const translation = { translationX: 75, translationY: 200 };

  await act(async () =>
    fireGestureHandler(getByGestureTestId('Crop top left corner'), [
      {},
      {},
      translation,
      translation,
    ]),
  );
  await applyCrop();

  expect(getCrop()).toEqual({ ...FULL_CROP, left: 0.25, top: 0.5 });
});

test('an accessibility action moves an edge', async () => {
  await openCrop();

  runHandleAction('Crop right edge', 'moveLeft');
  await applyCrop();

  expect(getCrop()).toEqual({ ...FULL_CROP, right: 0.95 });
});

test('the top edge of a page turned clockwise is the left edge of its photo', async () => {
  await pressButton('Rotate');
  await waitForReview();
  await openCrop();

  runHandleAction('Crop top edge', 'moveDown');
  await applyCrop();

  expect(getCrop()).toEqual({ ...FULL_CROP, left: expect.closeTo(0.05) });
});

test('Reset restores the whole photo after an earlier crop', async () => {
  await openCrop();
  runHandleAction('Crop right edge', 'moveLeft');
  await applyCrop();
  await openCrop();

  await pressButton('Reset');
  await applyCrop();

  expect(getCrop()).toEqual(FULL_CROP);
});

test('canceling keeps the page as it was', async () => {
  await openCrop();
  runHandleAction('Crop right edge', 'moveLeft');

  await pressButton('Cancel crop');

  expect(getCrop()).toEqual(FULL_CROP);
});
