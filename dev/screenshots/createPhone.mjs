import { expect } from '@playwright/test';
import { addMinutes } from 'date-fns';
import { controlNetwork } from '../../e2e/support/controlNetwork.mjs';
import { configureDevice } from '../../e2e/support/device.mjs';
import { getPhonePath, getSceneTime } from './sceneData.mjs';

const IDLE_MS = 300;
const IDLE_TIMEOUT_MS = 30_000;
const DEFAULT_ELAPSED_MINUTES = 2;
const PRESSABLE_ROLES = ['button', 'tab', 'radio', 'checkbox'];

/** Resolves once the page's content and styles have not changed for `duration` milliseconds. */
function waitForStaticPage(page, duration) {
  return page.evaluate(
    idleDuration =>
      new Promise(resolve => {
        let timerId = setTimeout(resolve, idleDuration);
        new MutationObserver(() => {
          clearTimeout(timerId);
          timerId = setTimeout(resolve, idleDuration);
        }).observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
      }),
    duration,
  );
}

/** Returns the controls with which a scene puts `page` into its state. */
export async function createPhone(page) {
  const context = page.context();
  const network = await controlNetwork(context);
  const activeRequests = new Set();

  page.on('request', request => activeRequests.add(request));
  page.on('response', response => activeRequests.delete(response.request()));
  page.on('requestfailed', request => activeRequests.delete(request));
  page.on('load', () => activeRequests.clear());
  await page.emulateMedia({ reducedMotion: 'reduce' });

  /** Leaves requests to `urlPattern` unanswered. */
  const holdRequests = urlPattern =>
    page.route(urlPattern, route => activeRequests.delete(route.request()));

  const waitUntilIdle = (duration = IDLE_MS) =>
    expect(async () => {
      await waitForStaticPage(page, duration);
      expect([...activeRequests].map(request => request.url())).toEqual([]);
    }).toPass({ intervals: [0], timeout: IDLE_TIMEOUT_MS });

  async function openApp(elapsedMinutes) {
    await page.clock.setSystemTime(addMinutes(getSceneTime(), elapsedMinutes));
    await page.goto('/');
    await page.getByRole('heading').or(page.getByRole('tab')).first().waitFor();
  }

  // Scenes share their accounts, so none may mark a message or a notification as read on the server.
  await holdRequests(/\/notifications\/read$/);
  await page.route(/\/messages\/read$/, route =>
    route.fulfill({
      json: {
        ...route.request().postDataJSON(),
        unreadCount: 0,
        unreadNotificationCount: 0,
      },
    }),
  );

  return {
    page,
    holdRequests,
    waitUntilIdle,
    launchSignedOut: () => openApp(0),

    /** Opens the app on a phone that scenes.setup.mjs signed in `elapsedMinutes` ago. */
    async launch(phoneName, elapsedMinutes = DEFAULT_ELAPSED_MINUTES) {
      await context.setStorageState(getPhonePath(phoneName));
      await openApp(elapsedMinutes);
    },

    failRequests: (urlPattern, status = 500, code = 'internal_error') =>
      page.route(urlPattern, route =>
        route.fulfill({ status, json: { code } }),
      ),

    async goOffline() {
      await waitUntilIdle();
      await network.goOffline();
    },

    /** Takes the settings of dev/device/shared/fakeSystem.js. */
    configureDevice: settings => configureDevice(page, settings),

    /** Presses each button, tab or option in turn. A string matches the start of a name, and the last match is the topmost. */
    async press(...names) {
      for (const name of names) {
        const pattern = typeof name === 'string' ? RegExp(`^${name}`) : name;
        await PRESSABLE_ROLES.map(role =>
          page.getByRole(role, { name: pattern }),
        )
          .reduce((matches, match) => matches.or(match))
          .last()
          .click();
        await waitUntilIdle();
      }
    },
  };
}
