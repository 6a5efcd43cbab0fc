import { createContext, useContext } from 'react';

/** @type {import('react').Context<import('../createRuntime').Runtime>} */
export const RuntimeContext = createContext(null);

/** @returns {import('../device/types').Device} */
export const useDevice = () => useContext(RuntimeContext).device;

/** @returns {{apiUrl: string, appVersion: string}} */
export const useConfig = () => useContext(RuntimeContext).config;

/** Returns a function that tells the session timers that the user is present. */
export function useTouchReporter() {
  const { userActivity } = useContext(RuntimeContext);
  return () => userActivity.emit('touch');
}
