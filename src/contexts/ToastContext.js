import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `{showToast}`, a stable function that takes `{message, title, severity}`. */
export function useToast() {
  return useContext(ToastContext);
}
