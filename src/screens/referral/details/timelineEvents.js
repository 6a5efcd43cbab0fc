import {
  FLAG_KINDS,
  REFERRAL_STATUSES,
  TIMELINE_EVENT_KINDS,
} from '../../../constants/labels';
import { formatChannel } from './formatChannel';

/** The events that every cached record holds: its arrival and its status changes. */
function buildCachedEvents({ referral, statusChanges }) {
  const { id, receivedAt, channel } = referral;
  return [
    { id, kind: 'arrived', at: receivedAt, userId: null, channel },
    ...statusChanges.map(change => ({
      ...change,
      kind: 'status_changed',
      userId: change.byUserId,
    })),
  ];
}

/** Newest first. The record can be newer than `fetchedEvents`, so it adds the events that they lack. */
export function mergeTimelineEvents(record, fetchedEvents = []) {
  const isFetched = ({ kind, at }) =>
    fetchedEvents.some(event => event.kind === kind && event.at === at);
  const cachedEvents = buildCachedEvents(record).filter(
    event => !isFetched(event),
  );
  return [...fetchedEvents, ...cachedEvents]
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at))
    .reverse();
}

const DESCRIBERS = {
  arrived: ({ channel }) => ({ detail: formatChannel(channel) }),
  assigned: ({ assigneeId }, getMemberName) => ({
    label: assigneeId
      ? `Assigned to ${getMemberName(assigneeId)}`
      : 'Assignee removed',
  }),
  status_changed: ({ to, reason }) => ({
    ...REFERRAL_STATUSES[to],
    label: `Moved to ${REFERRAL_STATUSES[to].label}`,
    detail: reason,
  }),
  flag_opened: ({ flagKind, note }) => ({
    label: `Flag added: ${FLAG_KINDS[flagKind].label}`,
    detail: note,
  }),
  flag_resolved: ({ flagKind }) => ({
    label: `Flag resolved: ${FLAG_KINDS[flagKind].label}`,
  }),
  document_added: ({ documentName }) => ({ detail: documentName }),
};

/** @returns {{label: string, detail?: string, icon: string, tone: string}} */
export const describeEvent = (event, getMemberName) => ({
  ...TIMELINE_EVENT_KINDS[event.kind],
  ...DESCRIBERS[event.kind](event, getMemberName),
});
