/** Changes the preview's permissions, biometrics or push delivery. */
export const configureDevice = (page, settings) =>
  page.evaluate(value => window.porchlightDevice.configure(value), settings);

export const listPhoneFiles = page =>
  page.evaluate(() => window.porchlightDevice.listFileNames());
