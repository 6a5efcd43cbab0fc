import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Rises with the keyboard, less the bottom inset that the keyboard covers. */
export function AboveKeyboard(props) {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: insets.bottom }} {...props} />;
}
