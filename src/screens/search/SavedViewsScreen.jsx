import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useDispatch, useSelector } from 'react-redux';

import { LoadErrorState } from '../../components/app/LoadErrorState';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import {
  Button,
  EmptyState,
  ListSkeleton,
  Screen,
  SectionLabel,
  StackHeader,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useLoad } from '../../hooks/useLoad';
import {
  selectActiveView,
  viewChosen,
} from '../../store/search/activeViewSlice';
import {
  fetchSavedViews,
  reorderViews,
  selectSavedViews,
} from '../../store/search/savedViewsSlice';
import { spacing } from '../../theme';
import { SavedViewMenu } from './SavedViewMenu';
import { SavedViewRow } from './SavedViewRow';
import { ViewCard } from './ViewCard';

const NO_VIEWS = [];

export function SavedViewsScreen({ navigation }) {
  const dispatch = useDispatch();
  const views = useSelector(selectSavedViews);
  const activeView = useSelector(selectActiveView);
  const { isLoading, error, reload } = useLoad(fetchSavedViews);
  const { runAction } = useAction();
  const [menuView, setMenuView] = useState(null);
  const openSearch = () => navigation.navigate('Search');

  function openView(viewId) {
    dispatch(viewChosen(viewId));
    navigation.goBack();
  }

  function moveView({ from, to }) {
    runAction(reorderViews(reorderItems(views, from, to)));
  }

  function renderEmptyList() {
    if (views) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title="No saved views yet"
          message="Save a search or a set of filters to open it in one tap."
          action={{ label: 'Create a view', onPress: openSearch }}
        />
      );
    }
    return isLoading ? (
      <ListSkeleton rowCount={3} label="Loading saved views" />
    ) : (
      <LoadErrorState error={error} onRetry={reload} />
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <ViewCard
        name="All referrals"
        summary="Everything in your branches, newest first"
        isActive={!activeView}
        onPress={() => openView(null)}
      />
      <SectionLabel>Your views</SectionLabel>
    </View>
  );

  return (
    <Screen edges={['bottom']}>
      <StackHeader
        title="Saved views"
        onBack={navigation.goBack}
        actions={
          <Button isCompact variant="text" label="New" onPress={openSearch} />
        }
      />
      <OfflineBanner />
      <ReorderableList
        data={views ?? NO_VIEWS}
        keyExtractor={view => view.id}
        onReorder={moveView}
        renderItem={({ item: view, index }) => (
          <SavedViewRow
            view={view}
            index={index}
            viewCount={views.length}
            isActive={view.id === activeView?.id}
            onOpen={() => openView(view.id)}
            onOpenMenu={() => setMenuView(view)}
            onMove={moveView}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={styles.content}
      />
      <SavedViewMenu view={menuView} onClose={() => setMenuView(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  listHeader: { gap: spacing.lg, marginBottom: spacing.sm },
});
