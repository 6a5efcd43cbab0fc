import { CHECKLIST_ITEMS, CHECKLIST_STATES } from '../../../constants/labels';

/** Says whether a received item was marked by staff or found in the referral's data. */
export function formatItemState({ state, override }) {
  if (state !== 'received') {
    return CHECKLIST_STATES[state].label;
  }
  return override ? 'Marked received' : 'On file';
}

/** The chat message that asks for `missingItems`. */
export function formatMissingItemsRequest(missingItems) {
  const lines = missingItems.map(
    ({ key }) => `• ${CHECKLIST_ITEMS[key].label}`,
  );
  return ['Still needed for admission:', ...lines].join('\n');
}
