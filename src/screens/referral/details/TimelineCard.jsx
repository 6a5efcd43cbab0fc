import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner, Button, SectionCard } from '../../../components/common';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { selectTimeline } from '../../../store/referrals/timelinesSlice';
import { mergeTimelineEvents } from './timelineEvents';
import { TimelineRow } from './TimelineRow';

const COLLAPSED_EVENT_COUNT = 6;

export function TimelineCard({ record, timelineLoad }) {
  const isOnline = useSelector(selectIsOnline);
  const fetchedEvents = useSelector(state =>
    selectTimeline(state, record.referral.id),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const events = mergeTimelineEvents(record, fetchedEvents);
  const visibleEvents = isExpanded
    ? events
    : events.slice(0, COLLAPSED_EVENT_COUNT);

  return (
    <SectionCard title="Timeline" icon="history">
      {!isOnline && !fetchedEvents && (
        <Banner
          isInset
          severity="offline"
          message="Showing status history. The rest will load when you reconnect."
        />
      )}
      {isOnline && timelineLoad.error && (
        <Banner
          isInset
          severity="warning"
          message="Some activity couldn't be loaded."
          action={{ label: 'Retry', onPress: timelineLoad.reload }}
        />
      )}
      <View role="list" aria-label="Timeline">
        {visibleEvents.map(event => (
          <TimelineRow
            key={event.id}
            event={event}
            isLast={event === visibleEvents[visibleEvents.length - 1]}
          />
        ))}
      </View>
      {visibleEvents.length < events.length && (
        <Button
          label={`Show all ${events.length} events`}
          variant="tinted"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}
