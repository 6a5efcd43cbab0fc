import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ignoreApiError } from '../../api/ApiError';
import { LoadErrorState } from '../../components/app/LoadErrorState';
import {
  Banner,
  Button,
  EmptyState,
  ListSkeleton,
} from '../../components/common';
import { getErrorMessage } from '../../constants/errorMessages';
import { useNewestItemInView } from '../../hooks/useNewestItemInView';
import { buildReferralParams } from '../../navigation/buildReferralParams';
import { selectIsOnline } from '../../store/appStatusSlice';
import {
  notificationsRead,
  selectNotificationList,
} from '../../store/notifications/notificationsSlice';
import {
  fetchOlderNotifications,
  refreshNotifications,
} from '../../store/notifications/notificationThunks';
import { spacing } from '../../theme';
import { NotificationCard } from './NotificationCard';

const getCardKey = notification => notification.id;

export function NotificationList() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const { items, nextCursor, isLoaded, loadError } = useSelector(
    selectNotificationList,
  );
  const [isRefreshing, setIsRefreshing] = useState(false);
  /** @type {['idle' | 'loading' | 'failed', Function]} */
  const [pagingStatus, setPagingStatus] = useState('idle');
  const listProps = useNewestItemInView(items, getCardKey);
  const hasNextPage = isOnline && nextCursor !== null;

  const openNotification = useCallback(
    notification => {
      if (!notification.isRead) {
        dispatch(notificationsRead([notification.id]));
      }
      navigation.navigate('ReferralDetail', buildReferralParams(notification));
    },
    [dispatch, navigation],
  );
  const renderCard = useCallback(
    ({ item }) => (
      <NotificationCard notification={item} onOpen={openNotification} />
    ),
    [openNotification],
  );

  async function refreshList() {
    setIsRefreshing(true);
    await dispatch(refreshNotifications());
    setIsRefreshing(false);
  }

  async function loadNextPage() {
    if (!hasNextPage || pagingStatus === 'loading') {
      return;
    }
    setPagingStatus('loading');
    try {
      await dispatch(fetchOlderNotifications());
      setPagingStatus('idle');
    } catch (error) {
      ignoreApiError(error);
      setPagingStatus('failed');
    }
  }

  function renderEmptyList() {
    if (isLoaded) {
      return (
        <EmptyState
          icon="bell-outline"
          title="No notifications yet"
          message="New referrals, replies, mentions and status changes will show up here."
        />
      );
    }
    return isOnline && (isRefreshing || !loadError) ? (
      <ListSkeleton hasAvatar label="Loading notifications" />
    ) : (
      <LoadErrorState error={loadError} onRetry={refreshList} />
    );
  }

  function renderFooter() {
    return pagingStatus === 'failed' ? (
      <Button
        label="Couldn't load more. Retry"
        icon="refresh"
        variant="tinted"
        onPress={loadNextPage}
      />
    ) : (
      <ListSkeleton hasAvatar rowCount={1} label="Loading more notifications" />
    );
  }

  return (
    <>
      {isOnline && isLoaded && loadError && (
        <Banner
          severity="error"
          title="This list may be out of date"
          message={getErrorMessage(loadError)}
          action={{ label: 'Retry', onPress: refreshList }}
        />
      )}
      <FlashList
        {...listProps}
        testID="notification-list"
        renderItem={renderCard}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={hasNextPage ? renderFooter() : null}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingBottom: spacing.sm },
});
