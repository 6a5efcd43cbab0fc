import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

/** Loading SectionCards with label and value rows. */
export function SectionSkeleton({
  sectionCount = 2,
  rowCount = 3,
  label,
  style,
}) {
  return (
    <Skeleton label={label} style={[styles.sections, style]}>
      {Array.from({ length: sectionCount }, (_section, sectionIndex) => (
        <Card key={sectionIndex} style={styles.card}>
          <SkeletonBlock width="40%" height={16} />
          {Array.from({ length: rowCount }, (_row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              <SkeletonBlock width="25%" height={10} />
              <SkeletonBlock width="65%" height={14} />
            </View>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  card: { gap: spacing.lg },
  row: { gap: spacing.sm },
});
