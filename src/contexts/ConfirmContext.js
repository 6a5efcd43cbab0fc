import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Return `confirm({title, message, confirmLabel, cancelLabel, icon, isDestructive})`,
 * which opens a dialog and resolves to true only when the user confirms.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
