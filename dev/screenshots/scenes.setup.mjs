import { expect, test } from '../../e2e/support/fixtures.mjs';
import {
  completeSignIn,
  getCodeField,
  requestCode,
} from '../../e2e/support/signInScreens.mjs';
import { seedDatabase } from '../seed/seedDatabase.mjs';
import { createPhone } from './createPhone.mjs';
import { getPhonePath, getSceneTime } from './sceneData.mjs';
import { seedLongNames } from './seedLongNames.mjs';

const SETUP_TIMEOUT_MS = 600_000;
// Longer than the app's delay between a change to its cache and the write.
const CACHE_WRITE_MS = 1_500;

test('seed the agencies and sign in the phones', async ({
  browser,
  backend,
}) => {
  test.setTimeout(SETUP_TIMEOUT_MS);

  /** Stores the state that `signIn` leaves, for `phone.launch(phoneName)`. */
  async function savePhone(phoneName, signIn) {
    const context = await browser.newContext();
    const phone = await createPhone(await context.newPage());
    await phone.launchSignedOut();
    await signIn(phone);
    await phone.waitUntilIdle(CACHE_WRITE_MS);
    await context.storageState({
      path: getPhonePath(phoneName),
      indexedDB: true,
      opfs: true,
    });
    await context.close();
  }

  const signInAs =
    email =>
    ({ page }) =>
      completeSignIn(page, backend, email);

  const now = getSceneTime();
  const [{ members }, longNames] = await Promise.all([
    seedDatabase(backend, now),
    seedLongNames(backend, now),
  ]);

  await savePhone('coordinator', signInAs(members.dana.email));
  await savePhone('marketer', signInAs(members.marcus.email));
  await savePhone('branchStaff', signInAs(members.priya.email));
  await savePhone('emptyAgency', signInAs('jordan@cedarridge.example'));
  await savePhone('longNames', signInAs(longNames.member.email));
  await savePhone('removed', signInAs(longNames.spareMember.email));
  await savePhone('nothingCached', async phone => {
    await phone.failRequests(
      /\/(offline-snapshot|referrals|saved-views|notifications)/,
    );
    await signInAs(members.elena.email)(phone);
  });
  await savePhone('firstSignIn', async ({ page }) => {
    const code = await requestCode(page, backend, members.tom.email);
    await getCodeField(page).fill(code);
    await expect(page.getByText('Protect patient information')).toBeVisible();
  });
  await longNames.platform.removeMember(longNames.spareMember);
});
