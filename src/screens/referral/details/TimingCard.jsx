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

/** `getState` and `formatTitle` take the current time. `states` has each state's icon and tone. */
function CountdownRow({ states, getState, formatTitle, captions }) {
  const state = useTimeValue(getState);
  const title = useTimeValue(formatTitle);
  const { icon, tone } = states[state];
  return (
    <CardHeading
      icon={icon}
      tone={tone}
      title={title}
      titleColor={state === 'ok' ? colors.text : tones[tone].foreground}
      captions={captions}
    />
  );
}

/** The response timer and the initial assessment deadline, where they apply. */
export function TimingCard({ referral }) {
  const { responseTimer: timer, assessmentDeadline: deadline } = referral;
  if (!timer && !deadline) {
    return null;
  }
  return (
    <Card style={cardStyles.stack}>
      <DividedList>
        {timer && (
          <CountdownRow
            states={RESPONSE_TIMER_STATES}
            getState={now => getTimerState(timer, now)}
            formatTitle={now => formatTimerTitle(timer, now)}
            captions={['Assign it or start the review to stop the timer.']}
          />
        )}
        {deadline && (
          <CountdownRow
            states={DEADLINE_STATES}
            getState={now => getDeadlineState(deadline, now)}
            formatTitle={now => formatDeadlineTitle(deadline, now)}
            captions={[
              `Due ${formatDueTime(deadline)}`,
              DEADLINE_BASES[deadline.basis].label,
            ]}
          />
        )}
      </DividedList>
    </Card>
  );
}
