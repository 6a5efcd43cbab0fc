/** Returns `apiUrl` without a trailing slash. Throws unless it is an HTTPS URL. */
export function parseReleaseApiUrl(apiUrl) {
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(
      `app.json: apiUrl="${apiUrl}" must be an https:// URL in a release build`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
