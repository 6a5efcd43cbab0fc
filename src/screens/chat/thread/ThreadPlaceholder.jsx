import { StyleSheet } from 'react-native';

import { LoadErrorState } from '../../../components/app/LoadErrorState';
import {
  EmptyState,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../../components/common';
import { isThreadLoaded } from '../../../store/chat/thread';
import { radii, spacing } from '../../../theme';

const SKELETON_BUBBLES = [
  { width: '62%', height: 64, alignSelf: 'flex-start' },
  { width: '48%', height: 44, alignSelf: 'flex-end' },
  { width: '74%', height: 84, alignSelf: 'flex-start' },
  { width: '56%', height: 64, alignSelf: 'flex-end' },
];

/** Stands in for the list while a thread has no message to show. */
export function ThreadPlaceholder({ thread, threadLoad }) {
  const isLoaded = isThreadLoaded(thread);
  if (!isLoaded && threadLoad.isLoading) {
    return (
      <Skeleton label="Loading messages" style={styles.skeleton}>
        {SKELETON_BUBBLES.map(({ alignSelf, ...size }) => (
          <SkeletonBlock
            key={size.width}
            {...size}
            radius={radii.bubble}
            style={{ alignSelf }}
          />
        ))}
      </Skeleton>
    );
  }
  return (
    <ScrollContent>
      {isLoaded ? (
        <EmptyState
          icon="forum-outline"
          title="No messages yet"
          message="Ask your team about this referral. Type @ and a name to notify someone."
        />
      ) : (
        <LoadErrorState
          error={threadLoad.error}
          onRetry={threadLoad.reload}
          offlineMessage="This chat isn't saved on this phone. It will load when you reconnect."
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.gutter,
  },
});
