import { clearSignInLimits } from '../dev/stack/clearSignInLimits.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  getCodeField,
  requestCode,
  submitEmail,
} from './support/signInScreens.mjs';

const MAX_ATTEMPTS = 5;

const createWrongCode = code => (code === '000000' ? '111111' : '000000');

/** Enters `wrongCode` and waits until the server's refusal clears the field. */
async function enterWrongCode(page, wrongCode) {
  await getCodeField(page).fill(wrongCode);
  await expect(getCodeField(page)).toHaveValue('');
}

async function exhaustAttempts(page, code) {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    await enterWrongCode(page, createWrongCode(code));
  }
}

test.beforeEach(({ page }) => page.goto('/'));

test('Acceptance check 1: the correct code leads to biometric setup, then the empty Inbox', async ({
  page,
  backend,
  member,
}) => {
  const code = await requestCode(page, backend, member.email);

  await getCodeField(page).fill(code);
  await page.getByRole('button', { name: /^Use / }).click();

  await expect(page.getByText('No referrals in this view.')).toBeVisible();
});

test('Acceptance check 2: five wrong codes refuse further input and require a new code', async ({
  page,
  backend,
  member,
}) => {
  const code = await requestCode(page, backend, member.email);

  await exhaustAttempts(page, code);

  await expect(
    page.getByText('Too many wrong codes. Request a new code.'),
  ).toBeVisible();
  await expect(getCodeField(page)).not.toBeEditable();
});

test('accepts a resent code after the attempts ran out', async ({
  page,
  backend,
  mailbox,
  member,
}) => {
  await page.clock.install();
  await exhaustAttempts(page, await requestCode(page, backend, member.email));
  await page.clock.fastForward('01:00');
  await clearSignInLimits(backend, member.email);

  const newCode = await mailbox.receiveCode(member.email, () =>
    page.getByRole('button', { name: 'Resend code' }).click(),
  );
  await getCodeField(page).fill(newCode);

  await expect(page.getByRole('button', { name: /^Use / })).toBeVisible();
});

test('shows the attempts that remain after a wrong code', async ({
  page,
  backend,
  member,
}) => {
  const code = await requestCode(page, backend, member.email);

  await enterWrongCode(page, createWrongCode(code));

  await expect(page.getByText('4 attempts left.')).toBeVisible();
});

test('explains that an unlinked domain has no agency', async ({ page }) => {
  await submitEmail(page, 'dana@unlinked.example');

  await expect(
    page.getByText("This email isn't linked to an agency account."),
  ).toBeVisible();
});
