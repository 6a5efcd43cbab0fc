import { MaxFontScaleContext } from '../../contexts/MaxFontScaleContext';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';

/** Limits the text scale of `children`, for bars that do not scroll away and would crowd out the content. */
export function CompactText({ children }) {
  return (
    <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
