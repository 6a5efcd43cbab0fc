import { linkReceived } from '../../store/notifications/pendingLinkSlice';

/** Stores a pressed notification's target. One without a referral only opens the app. */
export function startPressListener({ store, device }) {
  return device.notifications.onPress(({ referralId, messageId }) => {
    if (referralId) {
      store.dispatch(linkReceived({ referralId, messageId }));
    }
  });
}
