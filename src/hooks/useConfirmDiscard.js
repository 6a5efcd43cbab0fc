import { useConfirm } from '../components/common';

/** Returns a handler that calls `onDiscard`, after a confirmation if `hasTypedText`. */
export function useConfirmDiscard({ hasTypedText, title, onDiscard }) {
  const confirm = useConfirm();
  return async () => {
    const isConfirmed =
      !hasTypedText ||
      (await confirm({
        title,
        message: "What you typed won't be saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        icon: 'pencil-off-outline',
        isDestructive: true,
      }));
    if (isConfirmed) {
      onDiscard();
    }
  };
}
