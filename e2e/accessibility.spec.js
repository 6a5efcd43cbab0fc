import { AxeBuilder } from '@axe-core/playwright';

import { createPhone } from '../dev/screenshots/createPhone.mjs';
import { SCENES } from '../dev/screenshots/scenes/index.mjs';
import { expect, test } from './support/fixtures.mjs';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

for (const [sceneName, showScene] of Object.entries(SCENES)) {
  test(`${sceneName} has no WCAG A or AA violation`, async ({ page }) => {
    const phone = await createPhone(page);

    await showScene(phone);
    await phone.waitUntilIdle();

    expect(await listViolations(page)).toEqual([]);
  });
}
