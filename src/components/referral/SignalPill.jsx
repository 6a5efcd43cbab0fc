import { useTimeValue } from '../../hooks/useTimeValue';
import { Pill } from '../common';
import { getUrgentSignal } from './signals';

/** The referral's most urgent signal, or nothing. */
export function SignalPill({ referral, style }) {
  const label = useTimeValue(now => getUrgentSignal(referral, now)?.label);
  const icon = useTimeValue(now => getUrgentSignal(referral, now)?.icon);
  const tone = useTimeValue(now => getUrgentSignal(referral, now)?.tone);
  return label ? (
    <Pill label={label} icon={icon} tone={tone} style={style} />
  ) : null;
}
