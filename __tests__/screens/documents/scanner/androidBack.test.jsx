import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton } from '../../../support/interactions';
import { renderScanner } from '../../../support/renderScanner';

let listeners;

/** Android calls the newest listener first, until one returns true. */
const pressBack = () =>
  act(async () => [...listeners].reverse().some(listener => listener()));

beforeEach(async () => {
  listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  await renderScanner({ pageCount: 1 });
});

describe.each([
  ['Crop', 'Crop page'],
  ['Retake', 'Retake page 1'],
])('in %s', (buttonName, title) => {
  beforeEach(() => pressButton(buttonName));

  test('back returns to the review', async () => {
    await pressBack();

    expect(
      screen.getByRole('heading', { name: 'Page 1 of 1' }),
    ).toBeOnTheScreen();
  });

  test('back closes a screen that was opened above it', async () => {
    await pressButton('Open another screen');

    await pressBack();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});
