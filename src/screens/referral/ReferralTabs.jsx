import { useSelector } from 'react-redux';

import { ScrollableTabs } from '../../components/common';
import { selectReferralDocuments } from '../../store/documents/documentSelectors';

export function ReferralTabs({ record, selectedKey, onSelect }) {
  const { referral, flags, emails } = record;
  const documentCount = useSelector(
    state => selectReferralDocuments(state, referral.id).length,
  );
  const openFlagCount =
    flags?.filter(flag => flag.open).length ?? referral.openFlagCount;
  const tabs = [
    { key: 'details', label: 'Details' },
    { key: 'eligibility', label: 'Eligibility' },
    { key: 'flags', label: 'Flags', count: openFlagCount },
    { key: 'documents', label: 'Documents', count: documentCount },
    { key: 'emails', label: 'Emails', count: emails?.length },
    { key: 'chat', label: 'Chat', count: referral.unreadCount, isUnread: true },
  ];
  return (
    <ScrollableTabs tabs={tabs} selectedKey={selectedKey} onSelect={onSelect} />
  );
}
