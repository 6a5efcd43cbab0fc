import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that ends in a chevron when it has `onPress`. */
export function SettingsRow({ onPress, ...props }) {
  return (
    <ListRow
      onPress={onPress}
      trailing={onPress && <Icon name="chevron-right" />}
      {...props}
    />
  );
}
