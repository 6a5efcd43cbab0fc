import { REASON_CODES } from '../../constants/labels';

export const MIN_REASON_LENGTH = 3;
export const MAX_REASON_LENGTH = 500;

/** @typedef {{reason: string, reasonCode: string | null}} LossReason */

/** @type {LossReason} */
export const EMPTY_LOSS_REASON = { reason: '', reasonCode: null };

export const isLossStatus = status =>
  ['declined', 'cancelled'].includes(status);

/** Counts code points, as the server does. */
export const isReasonValid = reason =>
  Array.from(reason.trim()).length >= MIN_REASON_LENGTH;

/** Whether the text is the user's own, not empty and not a chip's prefill. */
export const hasTypedReason = ({ reason, reasonCode }) =>
  !['', REASON_CODES[reasonCode]?.label].includes(reason.trim());

/** Selects `pressedCode`, or clears it if it was selected. Typed text is never replaced. */
export function toggleReasonCode(lossReason, pressedCode) {
  const reasonCode = lossReason.reasonCode === pressedCode ? null : pressedCode;
  const prefill = REASON_CODES[reasonCode]?.label ?? '';
  return {
    reasonCode,
    reason: hasTypedReason(lossReason) ? lossReason.reason : prefill,
  };
}
