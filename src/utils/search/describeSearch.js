import {
  REFERRAL_SORTS,
  REFERRAL_STATUSES,
  SERVICE_LINES,
} from '../../constants/labels';
import { formatShortDate } from '../formatDate';
import { EMPTY_SEARCH, getActiveFilters, UNASSIGNED } from './filters';

function describeAssignee(assigneeId, membersById) {
  if (assigneeId === UNASSIGNED) {
    return 'Unassigned';
  }
  const member = membersById[assigneeId];
  return member?.active ? member.displayName : 'Former teammate';
}

function describeDateRange({ from, to }) {
  if (from && to) {
    return from === to
      ? formatShortDate(from)
      : `${formatShortDate(from)} – ${formatShortDate(to)}`;
  }
  return from
    ? `Since ${formatShortDate(from)}`
    : `Until ${formatShortDate(to)}`;
}

/**
 * The user's words for each filter that is set, by filter name. `from` and `to` share `dateRange`.
 *
 * @param {{branches: object[], membersById: object}} directory
 */
export function describeFilters(filters, { branches, membersById }) {
  const getBranchName = branchId =>
    branches.find(branch => branch.id === branchId)?.name ?? 'Former branch';
  const describers = {
    statuses: statuses =>
      statuses.map(status => REFERRAL_STATUSES[status].label).join(', '),
    serviceLine: serviceLine => SERVICE_LINES[serviceLine].label,
    branchIds: branchIds => branchIds.map(getBranchName).join(', '),
    assigneeId: assigneeId => describeAssignee(assigneeId, membersById),
    hasFlags: hasFlags => (hasFlags ? 'Has flags' : 'No flags'),
    dueSoon: dueSoon => (dueSoon ? 'Due soon' : 'Not due soon'),
    sourceFacility: sourceFacility => sourceFacility,
  };

  const { from, to, ...otherFilters } = filters;
  const descriptions = Object.fromEntries(
    getActiveFilters(otherFilters).map(([name, value]) => [
      name,
      describers[name](value),
    ]),
  );
  return from || to
    ? { ...descriptions, dateRange: describeDateRange(filters) }
    : descriptions;
}

/** One line, such as `“copd” · Hospice · Has flags`. */
export function describeSearch({ query, filters, sort }, directory) {
  const parts = [
    query && `“${query}”`,
    ...Object.values(describeFilters(filters, directory)),
    sort !== EMPTY_SEARCH.sort && REFERRAL_SORTS[sort].label,
  ];
  return parts.filter(Boolean).join(' · ') || 'No filters';
}
