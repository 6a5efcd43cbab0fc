/** Returns Vite proxy rules that forward /api, including the socket, to the server at `apiUrl`. */
export function createApiProxy(apiUrl) {
  return {
    '/api': {
      target: apiUrl,
      ws: true,
      rewrite: path => path.replace(/^\/api/, ''),
    },
  };
}
