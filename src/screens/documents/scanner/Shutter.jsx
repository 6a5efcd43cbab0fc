import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Pressable } from '../../../components/common';
import { colors, radii } from '../../../theme';

const SHUTTER_SIZE = 72;

export function Shutter({ isPending, disabled, onPress }) {
  return (
    <Pressable
      aria-label="Take photo"
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={onPress}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={styles.disc}>
        {isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 4,
    borderColor: colors.textInverse,
    borderRadius: radii.pill,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.3 },
});
