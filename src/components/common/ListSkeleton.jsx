import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

/** Loading cards with a leading circle (`hasAvatar`) or tile, two lines and two pills. */
export function ListSkeleton({
  rowCount = 6,
  hasAvatar = false,
  label,
  style,
}) {
  return (
    <Skeleton label={label} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock
            width={44}
            height={44}
            radius={hasAvatar ? radii.pill : radii.control}
          />
          <View style={styles.lines}>
            <SkeletonBlock width="50%" height={14} />
            <SkeletonBlock width="80%" />
            <View style={styles.pills}>
              <SkeletonBlock width={76} height={18} radius={radii.pill} />
              <SkeletonBlock width={52} height={18} radius={radii.pill} />
            </View>
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  pills: { flexDirection: 'row', gap: spacing.sm },
});
