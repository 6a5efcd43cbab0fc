import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsLocked } from '../store/lockSlice';
import { openReferralChanged } from '../store/notifications/openReferralSlice';
import {
  linkOpened,
  selectPendingLink,
} from '../store/notifications/pendingLinkSlice';
import { buildReferralParams } from './buildReferralParams';

const getOpenReferralParams = ({ routes, index }) =>
  routes[index].name === 'ReferralDetail' ? routes[index].params : null;

/**
 * Opens the pending link once the app is unlocked, and tells the store which referral is open. Call it
 * in the main stack's first screen, which stays mounted.
 */
export function useNotificationLinks() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openParams = useNavigationState(getOpenReferralParams);
  const link = useSelector(selectPendingLink);
  const isLocked = useSelector(selectIsLocked);

  useEffect(() => {
    dispatch(openReferralChanged(openParams));
  }, [dispatch, openParams]);

  useEffect(() => {
    if (!link || isLocked) {
      return;
    }
    const params = buildReferralParams(link);
    dispatch(linkOpened());
    // `navigate` replaces the top screen's params, so that one referral is not stacked twice.
    if (openParams?.referralId === link.referralId) {
      navigation.navigate('ReferralDetail', params);
    } else {
      navigation.push('ReferralDetail', params);
    }
  }, [dispatch, navigation, link, isLocked, openParams]);
}
