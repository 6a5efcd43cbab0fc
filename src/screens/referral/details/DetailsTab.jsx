import { isRecordComplete } from '../../../store/referrals/recordsSlice';
import { AssignmentCard } from './AssignmentCard';
import { ChecklistCard } from './ChecklistCard';
import { OrdersCard } from './OrdersCard';
import { OutcomeBanner } from './OutcomeBanner';
import { PatientCard } from './PatientCard';
import { SourceCard } from './SourceCard';
import { TimelineCard } from './TimelineCard';
import { TimingCard } from './TimingCard';
import { WarningsCard } from './WarningsCard';

/** What is urgent comes first and reference data last. Timing and assignment need only a summary. */
export function DetailsTab({ record, timelineLoad, onOpenChat }) {
  const { referral } = record;
  const isComplete = isRecordComplete(record);
  return (
    <>
      {isComplete && <OutcomeBanner record={record} />}
      <TimingCard referral={referral} />
      {isComplete && <WarningsCard record={record} />}
      <AssignmentCard referral={referral} />
      {isComplete && (
        <>
          <PatientCard referral={referral} />
          <ChecklistCard record={record} onOpenChat={onOpenChat} />
          <SourceCard referral={referral} />
          <OrdersCard referral={referral} />
          <TimelineCard record={record} timelineLoad={timelineLoad} />
        </>
      )}
    </>
  );
}
