import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsLocked } from '../../store/lockSlice';

/** A light status bar for a black screen, unless another screen or the lock covers it. */
export function CanvasStatusBar() {
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  return isFocused && !isLocked ? <StatusBar barStyle="light-content" /> : null;
}
