import { expect } from '@playwright/test';
import { createMailboxClient } from '../../dev/clients/createMailboxClient.mjs';
import { clearSignInLimits } from '../../dev/stack/clearSignInLimits.mjs';

export async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: 'Verification code' });
}

/** Submits `email` on Email Entry and returns the code from the mailbox. */
export async function requestCode(page, backend, email) {
  await clearSignInLimits(backend, email);
  return createMailboxClient(backend.mailboxUrl).receiveCode(email, () =>
    submitEmail(page, email),
  );
}

/** Goes from Email Entry to the main tabs, through Biometric Setup if this phone shows it. */
export async function completeSignIn(page, backend, email) {
  await getCodeField(page).fill(await requestCode(page, backend, email));

  const setupButton = page.getByRole('button', { name: /^Use / }).first();
  const firstTab = page.getByRole('tab').first();
  await expect(setupButton.or(firstTab).first()).toBeVisible();
  if (await setupButton.isVisible()) {
    await setupButton.click();
  }
  await expect(firstTab).toBeVisible();
}
