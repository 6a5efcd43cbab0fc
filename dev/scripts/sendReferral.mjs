import { createPlatformClient } from '../clients/platformClient.mjs';
import { createFaceSheet } from '../seed/documents.mjs';
import {
  generateEligibility,
  generateReferral,
} from '../seed/generateReferral.mjs';
import { createRandom } from '../seed/random.mjs';
import { loadState } from '../stack/developmentData.mjs';
import { isReachable } from '../stack/network.mjs';
import { runScript, SetupError } from '../stack/setupError.mjs';

runScript(async () => {
  const { apiUrl, apiKey } = await loadState();
  if (!apiKey || !(await isReachable(`${apiUrl}/health`))) {
    throw new SetupError(
      'The development API is not running. Start it with "npm run dev".',
    );
  }

  const now = new Date();
  const random = createRandom(now.getTime());
  const referral = generateReferral(random, {
    externalId: `R-${Math.floor(now / 1000) % 10000000}`,
    branchCode: 'north',
    receivedAt: now,
  });
  const platform = createPlatformClient({ apiUrl, apiKey });
  await platform.putReferral(referral);
  await platform.putEligibility(referral, generateEligibility(random, now));
  await platform.addDocument(referral, await createFaceSheet(referral));
  console.log(
    `Sent ${referral.externalId}, ${referral.patientFirst} ${referral.patientLast}, to the North Shore branch.`,
  );
});
