import { expect } from './fixtures.mjs';
import { clickButton, getReferralRow } from './inboxActions.mjs';

export const selectTab = (page, label) =>
  page.getByRole('tab', { name: new RegExp(`^${label}`) }).click();

export const selectRadio = (page, name) =>
  page.getByRole('radio', { name }).click();

/** Opens Referral Detail from a list, on the tab named `tabLabel`. */
export async function openReferral(page, patientLast, tabLabel = 'Details') {
  await getReferralRow(page, patientLast).click();
  await selectTab(page, tabLabel);
}

/** Opens the Change status sheet and selects `statusLabel`, without saving. */
export async function chooseStatus(page, statusLabel) {
  await clickButton(page, 'Change status');
  await selectRadio(page, statusLabel);
}

export const expectStatus = (page, statusLabel) =>
  expect(
    page.getByRole('img', { name: `Status: ${statusLabel}` }),
  ).toBeVisible();
