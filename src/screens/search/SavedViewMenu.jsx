import { useState } from 'react';

import { ActionRow, Sheet, useConfirm } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { useOfflineProps } from '../../hooks/useOfflineProps';
import { deleteView, updateView } from '../../store/search/savedViewsSlice';
import { ViewNameDialog } from './ViewNameDialog';

/** Closed while `view` is null. */
export function SavedViewMenu({ view, onClose }) {
  const confirm = useConfirm();
  const offlineProps = useOfflineProps();
  const { runAction, isPending } = useAction();
  const [renamedView, setRenamedView] = useState(null);

  async function toggleDefault() {
    await runAction(updateView(view.id, { isDefault: !view.isDefault }));
    onClose();
  }

  function startRename() {
    setRenamedView(view);
    onClose();
  }

  async function saveName(name) {
    const { error } = await runAction(updateView(renamedView.id, { name }));
    if (!error) {
      setRenamedView(null);
    }
  }

  async function confirmDelete() {
    onClose();
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: `Delete “${view.name}”?`,
      message: 'Only the view is deleted. Its referrals stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction(deleteView(view.id), { successMessage: 'View deleted' });
    }
  }

  return (
    <>
      <Sheet visible={view !== null} title={view?.name} onClose={onClose}>
        <ActionRow
          icon={view?.isDefault ? 'star-off-outline' : 'star-outline'}
          label={view?.isDefault ? 'Remove as default' : 'Set as default'}
          subtitle="The default view opens with the app"
          isPending={isPending}
          onPress={toggleDefault}
          {...offlineProps}
        />
        <ActionRow
          icon="pencil-outline"
          label="Rename"
          onPress={startRename}
          {...offlineProps}
        />
        <ActionRow
          isDestructive
          icon="trash-can-outline"
          label="Delete"
          onPress={confirmDelete}
          {...offlineProps}
        />
      </Sheet>
      {renamedView && (
        <ViewNameDialog
          title="Rename view"
          initialName={renamedView.name}
          isPending={isPending}
          onSave={saveName}
          onClose={() => setRenamedView(null)}
        />
      )}
    </>
  );
}
