/** Lets touches and rendering run between two parts of a long computation. */
export const yieldToEventLoop = () =>
  new Promise(resolve => setTimeout(resolve, 0));
