/** @typedef {Pick<import('../../api/schema').components['schemas']['SavedViewResponse'], 'query' | 'filters' | 'sort'>} Search */

export const UNASSIGNED = 'unassigned';

/** @type {Search} */
export const EMPTY_SEARCH = { query: '', filters: {}, sort: 'newest' };

const isFilterSet = value =>
  Array.isArray(value) ? value.length > 0 : (value ?? null) !== null;

const isDueSoon = ({ assessmentDeadline }, now) =>
  assessmentDeadline !== null &&
  Date.parse(assessmentDeadline.dueSoonAt) <= now;

const FILTER_PREDICATES = {
  statuses: (referral, statuses) => statuses.includes(referral.status),
  serviceLine: (referral, serviceLine) => referral.serviceLine === serviceLine,
  branchIds: (referral, branchIds) => branchIds.includes(referral.branchId),
  assigneeId: (referral, assigneeId) =>
    (referral.assigneeId ?? UNASSIGNED) === assigneeId,
  from: (referral, from) => referral.receivedOn >= from,
  to: (referral, to) => referral.receivedOn <= to,
  hasFlags: (referral, hasFlags) => referral.openFlagCount > 0 === hasFlags,
  dueSoon: (referral, dueSoon, now) => isDueSoon(referral, now) === dueSoon,
  sourceFacility: (referral, source) => referral.sourceFacility === source,
};

/** The `[name, value]` pairs of the filters that narrow a search. */
export const getActiveFilters = filters =>
  Object.entries(filters).filter(([, value]) => isFilterSet(value));

export function createFilterPredicate(filters, now) {
  const activeFilters = getActiveFilters(filters);
  return referral =>
    activeFilters.every(([name, value]) =>
      FILTER_PREDICATES[name](referral, value, now),
    );
}

export const isSearchEmpty = ({ query, filters, sort }) =>
  query === '' &&
  sort === EMPTY_SEARCH.sort &&
  getActiveFilters(filters).length === 0;
