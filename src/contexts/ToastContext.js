import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Return the stable functions `showToast({message, title, severity, action})` and `hideToast()`. */
export function useToast() {
  return useContext(ToastContext);
}
