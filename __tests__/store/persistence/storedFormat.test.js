import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createTestDevice } from '../../../dev/device/createTestDevice';
import firstRelease from '../../../fixtures/stored-state/1.0.0.json';
import { selectDraft } from '../../../src/store/chat/unsentSlice';
import { selectReferral } from '../../../src/store/referrals/recordsSlice';
import { selectScanPageCount } from '../../../src/store/scans/scansSlice';
import { selectUploads } from '../../../src/store/uploads/uploadSelectors';
import { launchRuntime } from '../../support/createTestRuntime';
import { buildId } from '../../support/factories';

// Each fixture is the keychain and the encrypted rows as one release wrote them. Never regenerate one.
describe.each([['1.0.0', firstRelease]])(
  'a phone last used with %s',
  (_version, { storedAt, referralId, keychain, rows }) => {
    let state;

    beforeAll(async () => {
      jest.spyOn(Date, 'now').mockReturnValue(storedAt);
      const device = createTestDevice();
      for (const [name, value] of Object.entries(keychain)) {
        await device.secureStorage.setItem(name, value);
      }
      const keyValueStore = createAsyncStorage(buildId());
      await keyValueStore.setMany(rows);
      state = (await launchRuntime({ device, keyValueStore })).store.getState();
    });

    test('keeps its cached referral', () => {
      expect(selectReferral(state, referralId).patientLast).toBe('Vasquez');
    });

    test('keeps its queued file', () => {
      expect(selectUploads(state)).toMatchObject([{ name: 'Signed orders' }]);
    });

    test('keeps its unsaved scan', () => {
      expect(selectScanPageCount(state, referralId)).toBe(2);
    });

    test('keeps its draft', () => {
      expect(selectDraft(state, referralId).text).toBe('Órdenes firmadas 👍');
    });
  },
);
