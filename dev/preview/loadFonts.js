import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const textFontUrlsByPath = import.meta.glob('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

async function loadFont(family, url) {
  // The full weight range stops the browser from synthesizing bold.
  const font = new FontFace(family, `url(${url})`, { weight: '1 1000' });
  document.fonts.add(await font.load());
}

/** Registers each font under its file name, which is its family name on a phone. */
export function loadFonts() {
  return Promise.all([
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(textFontUrlsByPath).map(([path, url]) =>
      loadFont(path.match(/([^/]+)\.ttf$/)[1], url),
    ),
  ]);
}
