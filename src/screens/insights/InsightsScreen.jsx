import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { LoadErrorState } from '../../components/app/LoadErrorState';
import { OfflineBanner } from '../../components/app/OfflineBanner';
import {
  Banner,
  ChipRow,
  FilterChip,
  Screen,
  ScrollContent,
  SectionSkeleton,
  TabHeader,
} from '../../components/common';
import { useLoad } from '../../hooks/useLoad';
import { useOpenCount } from '../../hooks/useOpenCount';
import { selectIsOnline } from '../../store/appStatusSlice';
import { fetchInsights, selectInsights } from '../../store/insightsSlice';
import { selectUserBranches } from '../../store/session/selectUserBranches';
import { colors, spacing } from '../../theme';
import { InsightsReport } from './InsightsReport';

const PERIODS_IN_DAYS = [7, 30, 90];
const DEFAULT_DAYS = 30;

export function InsightsScreen() {
  const [days, setDays] = useState(DEFAULT_DAYS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const insights = useSelector(state => selectInsights(state, days));
  const branches = useSelector(selectUserBranches);
  const isOnline = useSelector(selectIsOnline);
  const focusCount = useOpenCount(useIsFocused());
  const { error, isLoading, reload } = useLoad(
    useCallback(options => fetchInsights(days, options), [days]),
    focusCount,
  );

  async function refreshInsights() {
    setIsRefreshing(true);
    await reload();
    setIsRefreshing(false);
  }

  return (
    <Screen>
      <TabHeader
        title="Insights"
        subtitle={branches.map(branch => branch.name).join(', ')}
      />
      <OfflineBanner />
      {insights && error && isOnline && (
        <Banner
          severity="warning"
          message="These figures couldn't be updated."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      <ChipRow label="Period">
        {PERIODS_IN_DAYS.map(period => (
          <FilterChip
            key={period}
            label={`${period} days`}
            isSelected={period === days}
            onPress={() => setDays(period)}
          />
        ))}
      </ChipRow>
      <ScrollContent
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshInsights}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
      >
        {insights && <InsightsReport key={days} insights={insights} />}
        {!insights && isLoading && <SectionSkeleton label="Loading insights" />}
        {!insights && !isLoading && (
          <LoadErrorState
            error={error}
            onRetry={reload}
            offlineMessage="Insights for this period will load when you reconnect."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});
