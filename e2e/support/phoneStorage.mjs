import { expect } from '@playwright/test';

/** The row names in AsyncStorage, which is an IndexedDB database in the preview. */
export function listStoredRowNames(page) {
  return page.evaluate(async () => {
    const waitForResult = request =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await waitForResult(indexedDB.open('porchlight'));
    const [storeName] = database.objectStoreNames;
    const rowNames = await waitForResult(
      database.transaction(storeName).objectStore(storeName).getAllKeys(),
    );
    database.close();
    return rowNames;
  });
}

export const waitForStoredRow = (page, pattern) =>
  expect
    .poll(() => listStoredRowNames(page))
    .toContainEqual(expect.stringMatching(pattern));

/** Everything that the app keeps on the phone. */
export async function readPhoneStorage(page) {
  const deviceStorage = await page.evaluate(async () => ({
    keychain: await window.porchlightDevice.getKeychainEntries(),
    fileNames: await window.porchlightDevice.listFileNames(),
    notifications: window.porchlightDevice.listNotifications(),
    pushToken: window.porchlightDevice.getPushToken(),
  }));
  return { rowNames: await listStoredRowNames(page), ...deviceStorage };
}

export const EMPTY_PHONE_STORAGE = {
  rowNames: [],
  keychain: {},
  fileNames: [],
  notifications: [],
  pushToken: null,
};
