import {
  NavigationContainer,
  createNavigationContainerRef,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { Button, Field, Sheet, Text } from '../../../src/components/common';
import { pressButton } from '../../support/interactions';
import { renderWithOverlays } from '../../support/renderWithOverlays';

const Stack = createNativeStackNavigator();
const INCLUDE_HIDDEN = { includeHiddenElements: true };

function RowMenu() {
  const [row, setRow] = useState(null);
  const [note, setNote] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setRow({ name: 'Okafor' })} />
      <Sheet visible={row !== null} title="Menu" onClose={() => setRow(null)}>
        {row && <Text>{row.name}</Text>}
        <Field label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    </>
  );
}

function RouteName() {
  return <Text>{`Route: ${useRoute().name}`}</Text>;
}

async function openRowMenu() {
  renderWithOverlays(<RowMenu />);
  await pressButton('Open');
}

function renderSheetInStack({ onClose = jest.fn() } = {}) {
  const navigationRef = createNavigationContainerRef();
  renderWithOverlays(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Inbox">
          {() => (
            <Sheet visible title="Menu" onClose={onClose}>
              <RouteName />
            </Sheet>
          )}
        </Stack.Screen>
        <Stack.Screen name="Referral" component={RouteName} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return navigationRef;
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen behind it from screen readers', async () => {
  await openRowMenu();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('exposes the screen again after Close', async () => {
  await openRowMenu();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('unmounts its content after the closing animation', async () => {
  await openRowMenu();

  await pressButton('Close');

  await waitFor(() =>
    expect(screen.queryByText('Menu', INCLUDE_HIDDEN)).toBeNull(),
  );
});

test('keeps its last content during the closing animation', () => {
  renderWithOverlays(<Sheet visible title="Okafor" onClose={jest.fn()} />);

  screen.rerender(<Sheet visible={false} onClose={jest.fn()} />);

  expect(screen.getByText('Okafor', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('opens again during the closing animation', async () => {
  await openRowMenu();
  await pressButton('Close');

  await pressButton('Open');

  expect(screen.getByText('Okafor')).toBeOnTheScreen();
});

test('stays open when onClose leaves visible true', async () => {
  renderWithOverlays(<Sheet visible title="Menu" onClose={jest.fn()} />);

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

test('renders typed text that the caller stores', async () => {
  await openRowMenu();

  await userEvent.type(screen.getByLabelText('Note'), 'Call');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call');
});

test('closes on the Android back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openRowMenu();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => {
    handleBackPress();
  });

  expect(screen.queryByText('Okafor')).toBeNull();
});

test('gives its content the route of the calling screen', () => {
  renderSheetInStack();

  expect(screen.getByText('Route: Inbox')).toBeOnTheScreen();
});

test('calls onClose when the calling screen loses focus', () => {
  const onClose = jest.fn();
  const navigationRef = renderSheetInStack({ onClose });

  act(() => navigationRef.navigate('Referral'));

  expect(onClose).toHaveBeenCalledTimes(1);
});
