import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar, Card, Pill, Text } from '../../components/common';
import { USER_ROLES } from '../../constants/labels';
import { selectUser } from '../../store/session/sessionSlice';
import { colors, spacing } from '../../theme';

export function ProfileCard() {
  const user = useSelector(selectUser);
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} size={60} />
      <View style={styles.text}>
        <Text variant="header">{user.displayName}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {user.email}
        </Text>
        <Pill {...USER_ROLES[user.role]} tone="primary" style={styles.role} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  text: { flex: 1, gap: 2 },
  role: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
