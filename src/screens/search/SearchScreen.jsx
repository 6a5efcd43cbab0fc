import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import {
  Button,
  CompactText,
  Screen,
  SearchField,
  StackHeader,
  Text,
} from '../../components/common';
import { ReferralList } from '../../components/referralList/ReferralList';
import { useAction } from '../../hooks/useAction';
import { selectIsOnline } from '../../store/appStatusSlice';
import { viewChosen } from '../../store/search/activeViewSlice';
import { createView } from '../../store/search/savedViewsSlice';
import { colors, spacing } from '../../theme';
import { EMPTY_SEARCH, isSearchEmpty } from '../../utils/search/filters';
import {
  getEffectiveQuery,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from '../../utils/search/searchText';
import { FilterBar } from './FilterBar';
import { ViewNameDialog } from './ViewNameDialog';

function getHint({ text, search, isOnline }) {
  if (text.trim() !== '' && search.query === '') {
    return `Type at least ${MIN_QUERY_LENGTH} characters`;
  }
  if (!isOnline) {
    return 'Reconnect to save a view';
  }
  return isSearchEmpty(search) ? 'Search or filter to save a view' : '';
}

export function SearchScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { runAction, isPending } = useAction();
  const initialFilters = route.params?.filters;
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(
    initialFilters ?? EMPTY_SEARCH.filters,
  );
  const [sort, setSort] = useState(EMPTY_SEARCH.sort);
  const [isNaming, setIsNaming] = useState(false);

  const query = getEffectiveQuery(text);
  const search = useMemo(
    () => ({ query, filters, sort }),
    [query, filters, sort],
  );
  // Typing stays responsive while the rows render.
  const listSearch = useDeferredValue(search);
  const isEmpty = isSearchEmpty(search);

  function clearSearch() {
    setText('');
    setFilters(EMPTY_SEARCH.filters);
    setSort(EMPTY_SEARCH.sort);
  }

  async function saveView(name) {
    const { data: view } = await runAction(createView(name, search), {
      successMessage: 'View saved',
    });
    if (view) {
      setIsNaming(false);
      dispatch(viewChosen(view.id));
      navigation.popTo('Tabs', { screen: 'Inbox' });
    }
  }

  return (
    <Screen edges={['bottom']}>
      <StackHeader onBack={navigation.goBack}>
        <SearchField
          autoFocus={!initialFilters}
          label="Search referrals"
          placeholder="Name, source, ID, diagnosis"
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
        />
      </StackHeader>
      <OfflineBanner />
      <FilterBar
        filters={filters}
        sort={sort}
        onFiltersChange={changes => setFilters({ ...filters, ...changes })}
        onSortChange={setSort}
      />
      <CompactText>
        <View style={styles.toolbar}>
          <Text
            variant="caption"
            color={colors.textSecondary}
            style={styles.hint}
          >
            {getHint({ text, search, isOnline })}
          </Text>
          {!isEmpty && (
            <Button
              isCompact
              variant="text"
              label="Clear"
              onPress={clearSearch}
            />
          )}
          <Button
            isCompact
            variant="text"
            icon="bookmark-plus-outline"
            label="Save view"
            disabled={isEmpty || !isOnline}
            onPress={() => setIsNaming(true)}
          />
        </View>
      </CompactText>
      <ReferralList
        search={listSearch}
        emptyState={{
          icon: 'magnify',
          title: isEmpty ? 'No referrals yet' : 'No matching referrals',
          message: isEmpty
            ? 'You can search them here once they arrive.'
            : 'Check the spelling, or try fewer filters.',
          action: !isEmpty && { label: 'Start over', onPress: clearSearch },
        }}
      />
      {isNaming && (
        <ViewNameDialog
          title="Save this view"
          isPending={isPending}
          onSave={saveView}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  hint: { flex: 1 },
});
