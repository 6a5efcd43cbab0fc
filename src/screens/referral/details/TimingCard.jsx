import { Card, DividedList } from '../../../components/common';
import {
  DEADLINE_STATES,
  getDeadlineState,
  getTimerState,
} from '../../../components/referral/signals';
import {
  DEADLINE_BASES,
  RESPONSE_TIMER_STATES,
} from '../../../constants/labels';
import { useTimeValue } from '../../../hooks/useTimeValue';
import { colors, tones } from '../../../theme';
import { CardHeading } from '../CardHeading';
import { cardStyles } from '../cardStyles';
import {
  formatDeadlineTitle,
  formatDueTime,
  formatTimerTitle,
} from './timingText';

const getTitleColor = (state, tone) =>
  state === 'ok' ? colors.text : tones[tone].foreground;

function TimerRow({ timer }) {
  const state = useTimeValue(now => getTimerState(timer, now));
  const title = useTimeValue(now => formatTimerTitle(timer, now));
  const { icon, tone } = RESPONSE_TIMER_STATES[state];
  return (
    <CardHeading
      icon={icon}
      tone={tone}
      title={title}
      titleColor={getTitleColor(state, tone)}
      captions={['Assign it or start the review to stop the timer.']}
    />
  );
}

function DeadlineRow({ deadline }) {
  const state = useTimeValue(now => getDeadlineState(deadline, now));
  const title = useTimeValue(now => formatDeadlineTitle(deadline, now));
  const { icon, tone } = DEADLINE_STATES[state];
  return (
    <CardHeading
      icon={icon}
      tone={tone}
      title={title}
      titleColor={getTitleColor(state, tone)}
      captions={[
        `Due ${formatDueTime(deadline)}`,
        DEADLINE_BASES[deadline.basis].label,
      ]}
    />
  );
}

/** The response timer and the initial assessment deadline, where they apply. */
export function TimingCard({
  referral: { responseTimer, assessmentDeadline },
}) {
  if (!responseTimer && !assessmentDeadline) {
    return null;
  }
  return (
    <Card style={cardStyles.stack}>
      <DividedList>
        {responseTimer && <TimerRow timer={responseTimer} />}
        {assessmentDeadline && <DeadlineRow deadline={assessmentDeadline} />}
      </DividedList>
    </Card>
  );
}
