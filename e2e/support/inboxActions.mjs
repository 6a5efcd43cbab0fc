const SWIPE_DISTANCE = 150;

export const getReferralRow = (page, patientLast) =>
  page.getByRole('button', { name: new RegExp(patientLast) });

export const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

/** Presses at the center of `locator` and moves the pointer, without releasing it. */
export async function startDrag(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, {
    steps: 12,
  });
}

export async function swipeRow(page, patientLast, direction) {
  const x = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  await startDrag(page, getReferralRow(page, patientLast), { x });
  await page.mouse.up();
}
