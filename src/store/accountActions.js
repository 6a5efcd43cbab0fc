import { createAction } from '@reduxjs/toolkit';

/** Resets every slice but those that describe the device. */
export const accountCleared = createAction('account/cleared');

/** Resets the cache, and keeps the user's unsent work for their next sign-in. */
export const sessionExpired = createAction('account/sessionExpired');
