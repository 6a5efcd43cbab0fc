export { PatientAvatar } from './PatientAvatar';
export { ServiceLineChip } from './ServiceLineChip';
export { StatusChip } from './StatusChip';
