import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../constants/errorMessages';
import { useNewestItemInView } from '../../hooks/useNewestItemInView';
import { selectIsOnline } from '../../store/appStatusSlice';
import { selectLastSyncedAt } from '../../store/session/sessionSlice';
import { spacing } from '../../theme';
import { LoadErrorState } from '../app/LoadErrorState';
import { Banner, Button, EmptyState, ListSkeleton } from '../common';
import { ReferralActionsSheet } from './ReferralActionsSheet';
import { ReferralRow } from './ReferralRow';
import { useHeldWhileTouched } from './useHeldWhileTouched';
import { useReferralSearch } from './useReferralSearch';

const getRowKey = referralId => referralId;

/** The swipeable results of `search`, which must be memoized. `emptyState` holds EmptyState's props. */
export function ReferralList({ search, emptyState }) {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const hasCache = useSelector(state => selectLastSyncedAt(state) !== null);
  const results = useReferralSearch(search);
  const [ids, onTouchChange] = useHeldWhileTouched(results.ids);
  const [menuReferral, setMenuReferral] = useState(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listProps = useNewestItemInView(ids, getRowKey);
  const listRef = listProps.ref;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, search]);

  const openReferral = useCallback(
    referralId => navigation.navigate('ReferralDetail', { referralId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item: referralId }) => (
      <ReferralRow
        referralId={referralId}
        onOpen={openReferral}
        onOpenMenu={setMenuReferral}
        onTouchChange={onTouchChange}
      />
    ),
    [openReferral, onTouchChange],
  );

  async function refreshList() {
    setIsRefreshing(true);
    await results.reload();
    setIsRefreshing(false);
  }

  function renderEmptyList() {
    if (results.isLoading) {
      return <ListSkeleton hasAvatar label="Loading referrals" />;
    }
    if (isOnline ? results.error : !hasCache) {
      return <LoadErrorState error={results.error} onRetry={results.reload} />;
    }
    return <EmptyState {...emptyState} />;
  }

  function renderFooter() {
    if (!results.hasNextPage) {
      return null;
    }
    return results.nextPageError ? (
      <Button
        label="Couldn't load more. Retry"
        icon="refresh"
        variant="tinted"
        onPress={results.loadNextPage}
      />
    ) : (
      <ListSkeleton hasAvatar rowCount={1} label="Loading more referrals" />
    );
  }

  return (
    <>
      {isOnline && results.error && ids.length > 0 && (
        <Banner
          severity="error"
          title="This list may be out of date"
          message={getErrorMessage(results.error)}
          action={{ label: 'Retry', onPress: results.reload }}
          style={styles.banner}
        />
      )}
      <FlashList
        {...listProps}
        testID="referral-list"
        renderItem={renderRow}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={renderFooter()}
        onEndReached={results.loadNextPage}
        onEndReachedThreshold={2}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <ReferralActionsSheet
        referral={menuReferral}
        onClose={() => setMenuReferral(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
