import { act } from '@testing-library/react-native';

import { ReferralList } from '../../../src/components/referralList/ReferralList';
import { recordsReceived } from '../../../src/store/referrals/recordsSlice';
import { EMPTY_SEARCH } from '../../../src/utils/search/filters';
import { createTestRuntime } from '../../support/createTestRuntime';
import { buildPage, buildRecord } from '../../support/factories';
import { renderWithProviders } from '../../support/renderWithProviders';

const mockOnRender = jest.fn();

jest.mock('../../../src/components/referralList/ReferralCard', () => {
  const { Profiler } = require('react');
  const { ReferralCard } = jest.requireActual(
    '../../../src/components/referralList/ReferralCard',
  );
  return {
    ReferralCard: props => (
      <Profiler id={props.referral.id} onRender={id => mockOnRender(id)}>
        <ReferralCard {...props} />
      </Profiler>
    ),
  };
});

let records;
let store;

beforeEach(async () => {
  records = [buildRecord(), buildRecord(), buildRecord()];
  const runtime = await createTestRuntime({ records });
  store = runtime.store;
  runtime.server.setResponse(
    'POST /referrals/search',
    buildPage(records.map(record => record.referral)),
  );
  await renderWithProviders(<ReferralList search={EMPTY_SEARCH} />, runtime);
  mockOnRender.mockClear();
});

test('one changed referral re-renders one row', async () => {
  const referral = { ...records[1].referral, status: 'in_review', version: 2 };

  await act(async () =>
    store.dispatch(recordsReceived([{ ...records[1], referral }])),
  );

  expect(mockOnRender.mock.calls).toEqual([[referral.id]]);
});

test('a sync that changes nothing re-renders no row', async () => {
  const copies = JSON.parse(JSON.stringify(records));

  await act(async () => store.dispatch(recordsReceived(copies)));

  expect(mockOnRender).not.toHaveBeenCalled();
});
