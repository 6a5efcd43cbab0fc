import fc from 'fast-check';

import searchCases from '../../../fixtures/search-cases.json';
import { describeSearch } from '../../../src/utils/search/describeSearch';
import { EMPTY_SEARCH } from '../../../src/utils/search/filters';
import { searchRecords } from '../../../src/utils/search/searchRecords';
import { buildReferral } from '../../support/factories';

/** A cached record whose ID is its `externalId`, so that results read plainly. */
const buildCachedRecord = fields => ({
  referral: buildReferral({ id: fields.externalId, ...fields }),
  isCached: true,
});

const findIds = (records, search, serverResults) =>
  searchRecords(records, { ...EMPTY_SEARCH, ...search }, serverResults);

test.each(searchCases.cases)(
  '"$query" finds $expected',
  ({ query, expected }) => {
    const records = searchCases.referrals.map(buildCachedRecord);

    expect(findIds(records, { query }).sort()).toEqual(expected);
  },
);

test('any last name is found by typing it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), patientLast => {
      const record = buildCachedRecord({ externalId: 'A', patientLast });
      expect(findIds([record], { query: patientLast })).toEqual(['A']);
    }),
    { seed: 1 },
  );
});

const DUE_SOON = { assessmentDeadline: { dueSoonAt: '2020-01-01T00:00:00Z' } };
const DUE_LATER = { assessmentDeadline: { dueSoonAt: '2999-01-01T00:00:00Z' } };

test.each([
  [{ statuses: ['accepted'] }, { status: 'accepted' }, { status: 'new' }],
  [{ serviceLine: 'hospice' }, { serviceLine: 'hospice' }, {}],
  [{ branchIds: ['south'] }, { branchId: 'south' }, {}],
  [{ assigneeId: 'dana' }, { assigneeId: 'dana' }, {}],
  [{ assigneeId: 'unassigned' }, {}, { assigneeId: 'dana' }],
  [{ from: '2026-03-02' }, {}, { receivedOn: '2026-03-01' }],
  [{ to: '2026-03-02' }, {}, { receivedOn: '2026-03-03' }],
  [{ hasFlags: true }, { openFlagCount: 1 }, {}],
  [{ hasFlags: false }, {}, { openFlagCount: 1 }],
  [{ dueSoon: true }, DUE_SOON, DUE_LATER],
  [{ sourceFacility: 'Mercy' }, { sourceFacility: 'Mercy' }, {}],
])('the filter %j keeps only its match', (filters, matching, other) => {
  const records = [
    buildCachedRecord({ externalId: 'match', ...matching }),
    buildCachedRecord({ externalId: 'other', ...other }),
  ];

  expect(findIds(records, { filters })).toEqual(['match']);
});

describe('with three referrals', () => {
  const records = [
    ['B', '2026-03-02T10:00:00.500000Z', '2026-03-09'],
    ['A', '2026-03-02T10:00:00Z', null],
    ['C', '2026-03-03T10:00:00Z', '2026-03-05'],
  ].map(([externalId, receivedAt, requestedStart]) =>
    buildCachedRecord({ externalId, receivedAt, requestedStart }),
  );

  test('null and empty filters match everything', () => {
    const filters = { statuses: [], serviceLine: null, hasFlags: null };

    expect(findIds(records, { filters })).toHaveLength(3);
  });

  test.each([
    ['newest', ['C', 'B', 'A']],
    ['oldest', ['A', 'B', 'C']],
    ['start_date', ['C', 'B', 'A']],
  ])('%s sorts as %j', (sort, expected) => {
    expect(findIds(records, { sort })).toEqual(expected);
  });

  test('cached referrals beyond the loaded pages wait for their page', () => {
    const serverResults = { ids: ['B'], lastReferral: records[0].referral };

    expect(findIds(records, {}, serverResults)).toEqual(['C', 'B']);
  });

  test("the server's match stands although a summary lacks its diagnosis", () => {
    const serverResults = { ids: ['A'], lastReferral: null };

    expect(findIds(records, { query: 'copd' }, serverResults)).toEqual(['A']);
  });
});

test('a view that names a removed member and branch is still described', () => {
  const filters = { assigneeId: 'removed', branchIds: ['removed'] };

  expect(
    describeSearch(
      { ...EMPTY_SEARCH, filters },
      { branches: [], membersById: {} },
    ),
  ).toBe('Former teammate · Former branch');
});
