export { AddFlagSheet } from './AddFlagSheet';
export { ChangeStatusSheet } from './ChangeStatusSheet';
export { PatientAvatar } from './PatientAvatar';
export { ServiceLineChip } from './ServiceLineChip';
export { SignalPill } from './SignalPill';
export { StatusChip } from './StatusChip';
export { getUrgentSignal } from './signals';
export { useChangeStatus } from './useChangeStatus';
