import { ActionRow, Sheet } from '../../../components/common';
import { CHECKLIST_ITEMS, CHECKLIST_STATES } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { setChecklistOverride } from '../../../store/referrals/checklistThunks';
import { formatItemState } from './checklistText';

const OVERRIDE_OPTIONS = [
  {
    ...CHECKLIST_STATES.received,
    override: 'received',
    label: 'Mark received',
  },
  {
    ...CHECKLIST_STATES.not_applicable,
    override: 'not_applicable',
    label: 'Mark not applicable',
  },
  {
    override: null,
    label: 'Clear the mark',
    subtitle: 'Go by what is on file',
    icon: 'undo-variant',
    tone: 'primary',
  },
];

function OverrideRow({ referralId, itemKey, override, onSaved, ...rowProps }) {
  const { runAction, isPending } = useAction();

  async function saveOverride() {
    const { error } = await runAction(
      setChecklistOverride(referralId, itemKey, override),
    );
    if (!error) {
      onSaved();
    }
  }

  return (
    <ActionRow
      isPending={isPending}
      onPress={saveOverride}
      {...rowProps}
      {...useOfflineProps()}
    />
  );
}

/** Open while `item` is set. Offers the overrides that would change the item. */
export function ChecklistItemSheet({ referralId, item, onClose }) {
  const isChange = ({ override }) =>
    override !== item.override && override !== item.state;
  return (
    <Sheet
      visible={item !== null}
      onClose={onClose}
      title={item && CHECKLIST_ITEMS[item.key].label}
      subtitle={item && formatItemState(item)}
    >
      {item &&
        OVERRIDE_OPTIONS.filter(isChange).map(option => (
          <OverrideRow
            key={option.label}
            referralId={referralId}
            itemKey={item.key}
            onSaved={onClose}
            {...option}
          />
        ))}
    </Sheet>
  );
}
