import {
  asCoordinator,
  configureDevice,
  defineScene,
  goOffline,
  holdRequests,
  launchPhone,
  launchSignedOut,
  reloadApp,
  typeText,
  waitForText,
} from './steps.mjs';

const submitEmail = email =>
  defineScene(typeText('Work email', email), 'Send code');

// An address at a linked domain reaches Code Entry without being a member's.
const openCodeEntry = email => defineScene(launchSignedOut, submitEmail(email));

const sendMalformedInsights = ({ page }) =>
  page.route(/\/insights/, route => route.fulfill({ json: { days: 30 } }));

/** Touches the screen every 25 minutes, and stops 90 seconds before the 12-hour limit. */
async function workUntilSessionEnds({ page }) {
  for (let touchCount = 0; touchCount < 28; touchCount += 1) {
    await page.getByRole('tab', { name: 'Inbox' }).click();
    await page.clock.fastForward('25:00');
  }
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.clock.fastForward('16:30');
}

export const ACCOUNT_SCENES = {
  'sign-in': launchSignedOut,
  'sign-in-loading': defineScene(
    launchSignedOut,
    holdRequests(/\/auth\/code/),
    submitEmail('dana@lakeshore.example'),
  ),
  'sign-in-error': defineScene(
    launchSignedOut,
    submitEmail('dana@unlinked.example'),
  ),
  'sign-in-offline': defineScene(
    launchSignedOut,
    goOffline,
    waitForText("You're offline"),
  ),
  'sign-in-expired': launchPhone('coordinator', 45),
  'code-entry': openCodeEntry('robin@lakeshore.example'),
  'code-entry-long-names': openCodeEntry(
    'maximiliana.featherstonehaugh@visitingnurseandhospiceassociation.example',
  ),
  'code-entry-error': defineScene(
    openCodeEntry('casey@lakeshore.example'),
    typeText('Verification code', '000000'),
    waitForText('attempts left'),
  ),
  'biometric-setup': launchPhone('firstSignIn'),
  'biometric-setup-no-passcode': defineScene(
    launchPhone('firstSignIn'),
    configureDevice({ biometricMethod: 'none' }),
    reloadApp,
    waitForText('Set a passcode first'),
  ),
  lock: defineScene(asCoordinator, 'Settings', 'Lock now'),
  'lock-error': defineScene(
    asCoordinator,
    configureDevice({ biometricResult: false }),
    reloadApp,
    waitForText("We couldn't confirm"),
  ),
  'idle-warning': defineScene(
    asCoordinator,
    phone => phone.waitUntilIdle(),
    ({ page }) => page.clock.fastForward('28:30'),
    waitForText('Still there?'),
  ),
  'session-ending': defineScene(
    asCoordinator,
    phone => phone.waitUntilIdle(),
    workUntilSessionEnds,
    waitForText('Your session is ending'),
  ),
  'access-ended': defineScene(
    launchPhone('removed'),
    waitForText('Your agency access has ended.'),
  ),
  crash: defineScene(
    sendMalformedInsights,
    asCoordinator,
    'Insights',
    waitForText('Restart Porchlight'),
  ),
};
