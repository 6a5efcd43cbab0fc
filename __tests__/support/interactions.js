import { act, screen, userEvent } from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', { name });

export const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

export const pressRadio = name =>
  userEvent.press(screen.getByRole('radio', { name }));

/** Dispatches `action` and renders its effects. */
export const dispatchAction = ({ store }, action) =>
  act(async () => store.dispatch(action));
