import { test as base, expect } from '@playwright/test';
import { connectStaffClient } from '../../dev/clients/connectStaffClient.mjs';
import { createMailboxClient } from '../../dev/clients/createMailboxClient.mjs';
import { controlNetwork } from './controlNetwork.mjs';
import { createTestAgency } from './createTestAgency.mjs';
import { completeSignIn } from './signInScreens.mjs';

export { expect };
export { createNumberedPdf } from '../../dev/fixtures/createPdf.mjs';

export const getStack = () => JSON.parse(process.env.E2E_STACK);

export const test = base.extend({
  baseURL: ({}, use) => use(getStack().previewUrl),
  backend: ({}, use) => use(getStack().backend),
  mailbox: ({ backend }, use) => use(createMailboxClient(backend.mailboxUrl)),

  /** Registers a browser context whose uncaught errors fail the test. */
  watchPageErrors: async ({}, use) => {
    const errors = [];
    await use(context =>
      context.on('weberror', webError => errors.push(webError.error().stack)),
    );
    expect(errors, 'uncaught page errors').toEqual([]);
  },
  context: async ({ context, watchPageErrors }, use) => {
    watchPageErrors(context);
    await use(context);
  },
  network: async ({ context }, use) => use(await controlNetwork(context)),

  /** A page on a second phone, with storage of its own. */
  secondPage: async ({ browser, watchPageErrors }, use) => {
    const context = await browser.newContext();
    watchPageErrors(context);
    await use(await context.newPage());
    await context.close();
  },

  agency: async ({ backend }, use) => use(await createTestAgency(backend)),
  member: async ({ agency }, use) =>
    use(await agency.createMember({ displayName: 'Dana Whitfield' })),

  /** Returns a staff API client for a member. */
  connectStaff: async ({ backend }, use) => {
    const clients = [];
    await use(async member => {
      const client = await connectStaffClient(backend, member);
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map(client => client.close()));
  },

  /** A staff API client for a second member of the same branch. */
  teammate: async ({ agency, connectStaff }, use) => {
    const member = await agency.createMember({
      displayName: 'Marcus Bell',
      role: 'marketer',
    });
    await use(await connectStaff(member));
  },

  /** Opens the app if necessary, and signs in through its screens. */
  signIn: ({ backend }, use) =>
    use(async (page, member) => {
      if (page.url() === 'about:blank') {
        await page.goto('/');
      }
      await completeSignIn(page, backend, member.email);
    }),
});
