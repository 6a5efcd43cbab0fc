import { REFERRAL_STATUSES } from '../../../constants/labels';

const ADMISSION_PATH = [
  'new',
  'in_review',
  'accepted',
  'scheduled',
  'admitted',
];

/** A status that is off the path takes the position of this step. */
const REPLACED_STEPS = {
  pending_info: 'in_review',
  declined: 'accepted',
  cancelled: 'admitted',
};

const CURRENT_STEP_STATES = {
  pending_info: 'paused',
  declined: 'stopped',
  cancelled: 'stopped',
  admitted: 'complete',
};

/**
 * The steps of a referral in `status`. A declined referral has no steps after the current one.
 *
 * @returns {{label: string, isCurrent: boolean, state: 'complete' | 'active' | 'paused' | 'stopped' | 'upcoming'}[]}
 */
export function buildSteps(status) {
  const currentIndex = ADMISSION_PATH.indexOf(REPLACED_STEPS[status] ?? status);
  const currentState = CURRENT_STEP_STATES[status] ?? 'active';
  const earlierStatuses = ADMISSION_PATH.slice(0, currentIndex);
  const laterStatuses =
    currentState === 'stopped' ? [] : ADMISSION_PATH.slice(currentIndex + 1);
  const buildStep = (stepStatus, state) => ({
    label: REFERRAL_STATUSES[stepStatus].label,
    isCurrent: stepStatus === status,
    state,
  });
  return [
    ...earlierStatuses.map(stepStatus => buildStep(stepStatus, 'complete')),
    buildStep(status, currentState),
    ...laterStatuses.map(stepStatus => buildStep(stepStatus, 'upcoming')),
  ];
}
