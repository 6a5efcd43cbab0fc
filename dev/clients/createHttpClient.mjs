import axios from 'axios';

/** Returns an axios instance that resolves to the response body and names the failed request. */
export function createHttpClient({ baseUrl, token }) {
  const client = axios.create({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
  client.interceptors.response.use(
    response => response.data,
    error => {
      if (!error.response) {
        throw error;
      }
      const { config, status, data } = error.response;
      throw new Error(
        `${config.method.toUpperCase()} ${config.url}: ${status} ${JSON.stringify(data)}`,
      );
    },
  );
  return client;
}
