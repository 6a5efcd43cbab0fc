import {
  CommonActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsLocked } from '../store/lockSlice';
import { selectMessageSequence } from '../store/notifications/notificationsSlice';
import { openReferralChanged } from '../store/notifications/openReferralSlice';
import {
  linkOpened,
  selectPendingLink,
} from '../store/notifications/pendingLinkSlice';

function findOpenReferralRoute({ routes, index }) {
  return routes[index].name === 'ReferralDetail' ? routes[index] : null;
}

/** A push names its message by ID only; the chat also needs the sequence, from the notification list. */
function useMessageSequenceLookup(route) {
  const navigation = useNavigation();
  const { messageId, messageSequence: currentSequence } = route?.params ?? {};
  const messageSequence = useSelector(state =>
    messageId && !currentSequence
      ? selectMessageSequence(state, messageId)
      : undefined,
  );

  useEffect(() => {
    if (messageSequence) {
      navigation.dispatch({
        ...CommonActions.setParams({ messageSequence }),
        source: route.key,
      });
    }
  }, [navigation, route, messageSequence]);
}

/**
 * Opens the pending link once the app is unlocked, and tells the store which referral is open. Call it
 * in the main stack's first screen, which stays mounted.
 */
export function useNotificationLinks() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useNavigationState(findOpenReferralRoute);
  const link = useSelector(selectPendingLink);
  const isLocked = useSelector(selectIsLocked);
  const openParams = route?.params ?? null;

  useMessageSequenceLookup(route);

  useEffect(() => {
    dispatch(openReferralChanged(openParams));
  }, [dispatch, openParams]);

  useEffect(() => {
    if (!link || isLocked) {
      return;
    }
    const { referralId, messageId } = link;
    const params = messageId
      ? { referralId, tab: 'chat', messageId }
      : { referralId };
    dispatch(linkOpened());
    // `navigate` replaces the top screen's params, so that one referral is not stacked twice.
    if (openParams?.referralId === referralId) {
      navigation.navigate('ReferralDetail', params);
    } else {
      navigation.push('ReferralDetail', params);
    }
  }, [dispatch, navigation, link, isLocked, openParams]);
}
