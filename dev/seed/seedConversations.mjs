import { addHours, subHours } from 'date-fns';
import { PRIMARY_DIAGNOSES, SECONDARY_DIAGNOSES, SOURCES } from './catalog.mjs';
import { createScenario } from './createScenario.mjs';
import { createDischargePacket, createOrders } from './documents.mjs';

const INTAKE_ADDRESS = 'Lakeshore Intake <intake@lakeshore.example>';
const CASE_MANAGER_ADDRESS = 'Renee Carter <rcarter@mercygeneral.example>';

/** A hospital discharge with something on every tab, including a 40-page document. */
async function seedHospitalDischarge(context) {
  const { dana, marcus, priya } = context.staff;
  const scenario = await createScenario(context, {
    externalId: 'R-10482',
    branchCode: 'north',
    serviceLine: 'home_health',
    patientFirst: 'Margaret',
    patientLast: 'Okafor',
    diagnoses: [
      PRIMARY_DIAGNOSES.home_health[0],
      SECONDARY_DIAGNOSES[0],
      SECONDARY_DIAGNOSES[2],
    ],
    ...SOURCES.mercy,
    receivedAt: subHours(context.now, 3),
    dischargeAt: addHours(context.now, 20),
  });
  await scenario.addDocument(createDischargePacket);
  await scenario.addEmail({
    direction: 'in',
    from: CASE_MANAGER_ADDRESS,
    to: INTAKE_ADDRESS,
    subject: 'Home health referral, discharge tomorrow',
    text: 'Hello,\n\nMrs. Okafor goes home tomorrow after a heart failure admission. She lives alone; her daughter Adaeze visits daily and is the best contact.\n\nCan you start nursing and PT within two days?\n\nRenee Carter, RN\nCase Management, 4 West',
  });

  scenario.advanceMinutes(6);
  await scenario.startReview(dana);
  const ordersFlag = await scenario.addFlag(
    dana,
    'missing_docs',
    'Orders are not signed.',
  );
  await scenario.addEmail({
    direction: 'out',
    from: INTAKE_ADDRESS,
    to: CASE_MANAGER_ADDRESS,
    subject: 'Re: Home health referral, discharge tomorrow',
    text: 'Thanks, Renee. We have capacity. Please send the signed orders and the face-to-face note.\n\nDana Whitfield\nLakeshore Intake',
  });
  const request = await scenario.sendMessage(
    dana,
    '@Marcus Bell are you at Mercy today? We need signed orders before we can accept.',
    { mentions: [marcus.user] },
  );

  scenario.advanceMinutes(9);
  await scenario.sendMessage(
    marcus,
    'On 4 West now. I’ll catch the doctor after rounds.',
    { replyTo: request },
  );

  scenario.advanceMinutes(70);
  await scenario.addDocument(createOrders, marcus);
  await scenario.sendMessage(
    marcus,
    'Signed and scanned. The face-to-face note should follow this afternoon.',
  );

  scenario.advanceMinutes(12);
  await scenario.resolveFlag(dana, ordersFlag);
  await scenario.addFlag(
    dana,
    'missing_docs',
    'Waiting for the face-to-face note.',
  );
  await scenario.markReviewed(dana);
  const question = await scenario.sendMessage(
    dana,
    'Thank you! @Priya Raman can North Shore see her the morning after discharge?',
    { mentions: [priya.user] },
  );

  scenario.advanceMinutes(55);
  await scenario.sendMessage(priya, 'Yes. I’m holding 9:30 for her.', {
    replyTo: question,
  });
  await scenario.sendMessage(
    priya,
    'Please ask the daughter to have the medication bottles out.',
  );
}

async function seedHospiceWithPayerIssue(context) {
  const { dana, elena } = context.staff;
  const scenario = await createScenario(context, {
    externalId: 'R-10479',
    branchCode: 'central',
    serviceLine: 'hospice',
    patientFirst: 'Walter',
    patientLast: 'Brennan',
    ...SOURCES.oncology,
    receivedAt: subHours(context.now, 5),
    eligibility: {
      payer: 'Prairie Health PPO',
      payerType: 'commercial',
      memberId: 'PH40417725',
      result: 'ineligible',
      detail: 'Coverage ended on the last day of the previous month.',
    },
  });
  const { name, content } = await createOrders(scenario.body);
  await scenario.addEmail({
    direction: 'in',
    from: 'Samuel Ortiz <sortiz@harborview.example>',
    to: INTAKE_ADDRESS,
    subject: 'Hospice evaluation requested',
    text: 'The family has decided on comfort care and would like a call today. Orders are attached.\n\nSamuel Ortiz, LCSW',
    attachments: [{ filename: name, content }],
  });

  scenario.advanceMinutes(11);
  await scenario.startReview(elena);
  await scenario.addFlag(
    elena,
    'payer_issue',
    'The plan on the face sheet has ended.',
  );
  await scenario.addFlag(
    elena,
    'clinical',
    'Pain is not controlled. Needs a nurse on the first day.',
  );
  await scenario.changeStatus(elena, 'pending_info');

  scenario.advanceMinutes(190);
  await scenario.sendMessage(
    elena,
    '@Dana Whitfield his wife thinks he moved to Medicare this month. Can you rerun eligibility when she sends the card?',
    { mentions: [dana.user] },
  );
}

/** Returns one task for each referral that has chat and email. */
export function planConversations(context) {
  return [
    () => seedHospitalDischarge(context),
    () => seedHospiceWithPayerIssue(context),
  ];
}
