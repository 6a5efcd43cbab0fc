import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../theme';

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.textSecondary, style }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={style}
    />
  );
}
