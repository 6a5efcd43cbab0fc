import { useConfirm } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { removeUpload } from '../../../store/uploads/uploadThunks';

/** Returns a handler that asks, then deletes a queued or failed document from the phone. */
export function useConfirmRemoval({ clientId, name }) {
  const confirm = useConfirm();
  const { runAction } = useAction();

  return async function confirmRemoval() {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: 'Remove this document?',
      message: `“${name}” hasn't been uploaded. It will be deleted from Porchlight on this phone.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(removeUpload(clientId));
    }
  };
}
