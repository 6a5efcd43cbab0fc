import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import { Screen } from '../../components/common';
import { ChangeStatusSheet } from '../../components/referral';
import { ReferralTabs } from './ReferralTabs';
import { CollapsibleSummary } from './summary/CollapsibleSummary';
import { ReferralHeader } from './summary/ReferralHeader';
import { SummaryCard } from './summary/SummaryCard';
import { useCollapseOnScroll } from './summary/useCollapseOnScroll';
import { TabContent } from './TabContent';

export function ReferralView({ record, recordLoad }) {
  const navigation = useNavigation();
  const { tab = 'details' } = useRoute().params;
  const { referral } = record;
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const { isScrolled, handleScroll } = useCollapseOnScroll(tab, summaryHeight);
  const isCollapsed = isScrolled || tab === 'chat';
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
        <SummaryCard referral={referral} onChangeStatus={openStatusSheet} />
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
