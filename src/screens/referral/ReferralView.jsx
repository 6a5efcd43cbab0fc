import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { CompactText, Screen } from '../../components/common';
import { ChangeStatusSheet } from '../../components/referral';
import { ReferralTabs } from './ReferralTabs';
import { CollapsibleSummary } from './summary/CollapsibleSummary';
import { ReferralHeader } from './summary/ReferralHeader';
import { SummaryCard } from './summary/SummaryCard';
import { useCollapseOnScroll } from './summary/useCollapseOnScroll';
import { TabContent } from './TabContent';

/** In a shorter window, measured at normal text size, only Details has room for the summary card. */
const MIN_TALL_WINDOW_HEIGHT = 640;

export function ReferralView({ record, recordLoad }) {
  const navigation = useNavigation();
  const { tab = 'details' } = useRoute().params;
  const { referral } = record;
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const { isScrolled, handleScroll } = useCollapseOnScroll(tab, summaryHeight);
  const { height, fontScale } = useWindowDimensions();
  const isWindowTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const hasSummary = isWindowTall ? tab !== 'chat' : tab === 'details';
  const isCollapsed = isScrolled || !hasSummary;
  const openStatusSheet = () => setIsStatusSheetVisible(true);
  const openChat = () => selectTab('chat');

  function selectTab(key) {
    navigation.setParams({ tab: key, messageId: undefined });
  }

  return (
    <Screen edges={['bottom']}>
      <ReferralHeader
        referral={referral}
        isCollapsed={isCollapsed}
        onBack={navigation.goBack}
        onChangeStatus={openStatusSheet}
        onOpenChat={openChat}
      />
      <OfflineBanner />
      <CollapsibleSummary
        isCollapsed={isCollapsed}
        height={summaryHeight}
        onHeightChange={setSummaryHeight}
      >
        <CompactText>
          <SummaryCard referral={referral} onChangeStatus={openStatusSheet} />
        </CompactText>
      </CollapsibleSummary>
      <ReferralTabs record={record} selectedKey={tab} onSelect={selectTab} />
      <TabContent
        tab={tab}
        record={record}
        recordLoad={recordLoad}
        onScroll={handleScroll}
        onOpenChat={openChat}
      />
      <ChangeStatusSheet
        referral={referral}
        visible={isStatusSheetVisible}
        onClose={() => setIsStatusSheetVisible(false)}
      />
    </Screen>
  );
}
