const API_PORT = 8000;

/** The API runs on Metro's host. `scriptUrl` is a file URL when Metro was unreachable. */
export function getDevelopmentApiUrl(scriptUrl) {
  const host = scriptUrl.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${host}:${API_PORT}`;
}
