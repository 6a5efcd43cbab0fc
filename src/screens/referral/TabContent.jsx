import { useRoute } from '@react-navigation/native';

import { ScrollContent } from '../../components/common';
import { isRecordComplete } from '../../store/referrals/recordsSlice';
import { ChatTab } from '../chat/ChatTab';
import { DocumentsTab } from '../documents/DocumentsTab';
import { DetailsTab } from './details/DetailsTab';
import { EligibilityTab } from './eligibility/EligibilityTab';
import { EmailsTab } from './emails/EmailsTab';
import { FlagsTab } from './flags/FlagsTab';
import { RecordPlaceholder } from './RecordPlaceholder';
import { useRelatedLoads } from './useRelatedLoads';

const SCROLL_THROTTLE_MS = 32;

export function TabContent({ tab, record, recordLoad, onScroll, onOpenChat }) {
  const { timelineLoad, emailsLoad } = useRelatedLoads(record);
  const { messageId } = useRoute().params;
  const isComplete = isRecordComplete(record);

  if (tab === 'chat') {
    return (
      <ChatTab
        referralId={record.referral.id}
        targetMessage={messageId ? { id: messageId } : undefined}
      />
    );
  }
  return (
    <ScrollContent
      key={tab}
      onScroll={onScroll}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
    >
      {tab === 'details' && (
        <DetailsTab
          record={record}
          timelineLoad={timelineLoad}
          onOpenChat={onOpenChat}
        />
      )}
      {isComplete && tab === 'eligibility' && (
        <EligibilityTab eligibility={record.referral.eligibility} />
      )}
      {isComplete && tab === 'flags' && <FlagsTab record={record} />}
      {tab === 'documents' && <DocumentsTab referralId={record.referral.id} />}
      {isComplete && tab === 'emails' && (
        <EmailsTab record={record} emailsLoad={emailsLoad} />
      )}
      {!isComplete && <RecordPlaceholder recordLoad={recordLoad} />}
    </ScrollContent>
  );
}
