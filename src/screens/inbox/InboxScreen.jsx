import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import {
  ChipRow,
  FilterChip,
  IconButton,
  Screen,
  TabHeader,
} from '../../components/common';
import { ReferralList } from '../../components/referralList/ReferralList';
import { useLoad } from '../../hooks/useLoad';
import { selectActiveView } from '../../store/search/activeViewSlice';
import { fetchSavedViews } from '../../store/search/savedViewsSlice';
import { selectUserId } from '../../store/session/sessionSlice';
import { EMPTY_SEARCH } from '../../utils/search/filters';
import { UploadStatusBanner } from '../documents/uploads/UploadStatusBanner';

/** Each one's filters apply on top of the active view. */
const QUICK_FILTERS = [
  { label: 'All', getFilters: () => ({}) },
  { label: 'New', getFilters: () => ({ statuses: ['new'] }) },
  { label: 'Mine', getFilters: userId => ({ assigneeId: userId }) },
  { label: 'Flagged', getFilters: () => ({ hasFlags: true }) },
  { label: 'Due soon', getFilters: () => ({ dueSoon: true }) },
];
const [NO_QUICK_FILTER] = QUICK_FILTERS;

function InboxView({ view = EMPTY_SEARCH }) {
  const userId = useSelector(selectUserId);
  const [quickFilter, setQuickFilter] = useState(NO_QUICK_FILTER);
  const { query, filters, sort } = view;
  const search = useMemo(
    () => ({
      query,
      filters: { ...filters, ...quickFilter.getFilters(userId) },
      sort,
    }),
    [query, filters, sort, quickFilter, userId],
  );

  const emptyState = {
    icon: 'inbox-outline',
    title: 'No referrals in this view.',
    message: 'Referrals that belong here appear the moment they arrive.',
    action: quickFilter !== NO_QUICK_FILTER && {
      label: 'Show all',
      onPress: () => setQuickFilter(NO_QUICK_FILTER),
    },
  };

  return (
    <>
      <ChipRow label="Quick filters">
        {QUICK_FILTERS.map(option => (
          <FilterChip
            key={option.label}
            label={option.label}
            isSelected={option === quickFilter}
            onPress={() => setQuickFilter(option)}
          />
        ))}
      </ChipRow>
      <ReferralList search={search} emptyState={emptyState} />
    </>
  );
}

export function InboxScreen({ navigation }) {
  const view = useSelector(selectActiveView);
  const title = view?.name ?? 'All referrals';
  useLoad(fetchSavedViews);

  return (
    <Screen>
      <TabHeader
        title={title}
        titleLabel={`${title}, switch view`}
        onTitlePress={() => navigation.navigate('SavedViews')}
        actions={
          <IconButton
            icon="magnify"
            label="Search"
            size={26}
            onPress={() => navigation.navigate('Search')}
          />
        }
      />
      <OfflineBanner />
      <UploadStatusBanner />
      <InboxView key={view?.id} view={view} />
    </Screen>
  );
}
