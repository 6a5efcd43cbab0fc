import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { useNotificationLinks } from '../../src/navigation/useNotificationLinks';
import { startPressListener } from '../../src/services/push/pressListener';
import { lockedManually, unlocked } from '../../src/store/lockSlice';
import { selectVisibleReferral } from '../../src/store/notifications/openReferralSlice';
import { expireSession } from '../../src/store/session/endSessionThunks';
import { createTestRuntime, signIn } from '../support/createTestRuntime';
import { buildId, TEAMMATE, USER } from '../support/factories';

const Stack = createNativeStackNavigator();
const referralId = buildId();
const messageId = buildId();

let runtime;
let navigationRef;

const EmptyScreen = () => null;

function FirstScreen() {
  useNotificationLinks();
  return null;
}

async function renderStack() {
  navigationRef = createNavigationContainerRef();
  render(
    <StoreProvider store={runtime.store}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={FirstScreen} />
          <Stack.Screen name="ReferralDetail" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </StoreProvider>,
  );
  await act(async () => {});
}

const pressNotification = data =>
  act(async () => runtime.device.controls.pressNotification({ data }));

/** The params of each screen above the first. */
const listStackedParams = () =>
  navigationRef
    .getRootState()
    .routes.slice(1)
    .map(route => route.params);

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('while the app runs', () => {
  beforeEach(async () => {
    startPressListener(runtime);
    await renderStack();
  });

  test.each([
    ['the referral', { referralId, messageId: null }, [{ referralId }]],
    [
      'the message',
      { referralId, messageId },
      [{ referralId, tab: 'chat', messageId }],
    ],
    ['nothing without a target', {}, []],
  ])('a press opens %s', async (_name, data, expectedParams) => {
    await pressNotification(data);

    expect(listStackedParams()).toEqual(expectedParams);
  });

  test.each([
    ['the same referral', 1, referralId],
    ['another referral', 2, buildId()],
  ])(
    'a press for %s leaves %i screens stacked',
    async (_name, expectedCount, secondId) => {
      await pressNotification({ referralId });

      await pressNotification({ referralId: secondId, messageId });

      expect(listStackedParams()).toHaveLength(expectedCount);
    },
  );

  test('a press waits for the unlock', async () => {
    await act(async () => runtime.store.dispatch(lockedManually()));
    await pressNotification({ referralId });
    expect(listStackedParams()).toEqual([]);

    await act(async () => runtime.store.dispatch(unlocked()));

    expect(listStackedParams()).toEqual([{ referralId }]);
  });

  test('a referral is no longer visible after going back', async () => {
    await pressNotification({ referralId });

    await act(async () => navigationRef.goBack());

    expect(selectVisibleReferral(runtime.store.getState())).toBeNull();
  });
});

test('a press that launched the app opens its target', async () => {
  await pressNotification({ referralId });

  startPressListener(runtime);
  await renderStack();

  expect(listStackedParams()).toEqual([{ referralId }]);
});

test.each([
  ['opens for the same user', USER, [{ referralId }]],
  ['is dropped for another user', TEAMMATE, []],
])('a link from before expiry %s', async (_name, user, expectedParams) => {
  startPressListener(runtime);
  await pressNotification({ referralId });
  await runtime.store.dispatch(expireSession());

  await signIn(runtime, user);
  runtime.store.dispatch(unlocked());
  await renderStack();

  expect(listStackedParams()).toEqual(expectedParams);
});
