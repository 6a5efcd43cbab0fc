/** Returns a scene that runs `steps` in order. A string or a pattern is a control to press. */
export const defineScene =
  (...steps) =>
  async phone => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(phone) : phone.press(step));
    }
  };

export const launchPhone = (phoneName, elapsedMinutes) => phone =>
  phone.launch(phoneName, elapsedMinutes);
export const launchSignedOut = phone => phone.launchSignedOut();
export const goOffline = phone => phone.goOffline();
export const reloadApp = phone => phone.page.reload();
export const holdRequests = urlPattern => phone =>
  phone.holdRequests(urlPattern);
export const failRequests = (urlPattern, status, code) => phone =>
  phone.failRequests(urlPattern, status, code);
export const configureDevice = settings => phone =>
  phone.configureDevice(settings);
export const typeText = (label, text) => phone =>
  phone.page.getByLabel(label).last().fill(text);
export const waitForText = text => phone =>
  phone.page.getByText(text).first().waitFor();

export const asCoordinator = launchPhone('coordinator');
export const asEmptyAgency = launchPhone('emptyAgency');
export const withLongNames = launchPhone('longNames');
export const withNothingCached = launchPhone('nothingCached');

/** Opens the seeded referral `externalId` as the coordinator. */
export const openReferral = externalId =>
  defineScene(
    asCoordinator,
    'Search',
    typeText('Search referrals', externalId),
    phone => phone.waitUntilIdle(),
    phone =>
      phone.page
        .getByTestId('referral-list')
        .last()
        .getByRole('button')
        .first()
        .click(),
  );

/** A hospital discharge with something on every tab. */
export const openFullReferral = openReferral('R-10482');
/** A new referral with only a face sheet. */
export const openNewReferral = openReferral('R-10491');
export const openLongReferral = defineScene(withLongNames, /Fernández/);
