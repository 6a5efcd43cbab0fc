import { addMinutes } from 'date-fns';
import { createRawEmail } from '../fixtures/createRawEmail.mjs';
import { createFaceSheet } from './documents.mjs';
import { generateEligibility, generateReferral } from './generateReferral.mjs';
import { createRandom } from './random.mjs';

// Orders the events that a scenario does not separate with `advanceMinutes`.
const STEP_DURATION_MINUTES = 0.25;

/**
 * Sends a referral with its face sheet and eligibility, and returns the actions that build its
 * history. The server stamps each action with the current time, so each is recorded in `steps`
 * with the past time that it stands for.
 */
export async function createScenario(
  { platform, steps },
  { eligibility, ...fields },
) {
  const random = createRandom(fields.externalId);
  const body = generateReferral(random, fields);
  const startedAt = new Date();
  const referral = await platform.putReferral(body);
  let scenarioTime = body.receivedAt;
  steps.push({
    referralId: referral.id,
    startedAt,
    endedAt: new Date(),
    scenarioTime,
  });

  async function runStep(action) {
    scenarioTime = addMinutes(scenarioTime, STEP_DURATION_MINUTES);
    const step = {
      referralId: referral.id,
      startedAt: new Date(),
      scenarioTime,
    };
    const result = await action();
    steps.push({ ...step, endedAt: new Date() });
    return result;
  }

  const scenario = {
    body,
    referral,
    random,
    advanceMinutes(minutes) {
      scenarioTime = addMinutes(scenarioTime, minutes);
    },
    async addDocument(createDocument, uploader = platform) {
      const document = await createDocument(body);
      return runStep(() => uploader.addDocument(referral, document));
    },
    addEmail: ({ direction, ...email }) =>
      runStep(async () => {
        const rawMessage = await createRawEmail({
          ...email,
          date: scenarioTime,
        });
        return platform.addEmail(referral, { direction, rawMessage });
      }),
    assignTo: staff => runStep(() => staff.assignReferral(referral)),
    changeStatus: (staff, to, reasonFields) =>
      runStep(() => staff.changeStatus(referral, to, reasonFields)),
    addFlag: (staff, kind, note) =>
      runStep(() => staff.addFlag(referral, { kind, note })),
    resolveFlag: (staff, flag) =>
      runStep(() => staff.http.post(`/flags/${flag.id}/resolve`)),
    markReviewed: staff =>
      runStep(() => staff.http.post(`/referrals/${referral.id}/reviews`)),
    sendMessage: (staff, text, options) =>
      runStep(() => staff.sendMessage(referral, text, options)),
    async startReview(staff) {
      await scenario.assignTo(staff);
      await scenario.changeStatus(staff, 'in_review');
    },
  };

  await scenario.addDocument(createFaceSheet);
  if (eligibility !== null) {
    await runStep(() =>
      platform.putEligibility(referral, {
        ...generateEligibility(random, scenarioTime),
        ...eligibility,
      }),
    );
  }
  return scenario;
}
