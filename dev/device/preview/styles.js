/** Makes a DOM element cover its parent View. */
export const FILL_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};
