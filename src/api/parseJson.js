/** Returns null for a body that is not JSON, such as a proxy's error page. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
