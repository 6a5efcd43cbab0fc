import { subMinutes } from 'date-fns';
import { connectStaffClient } from '../clients/connectStaffClient.mjs';
import { backdateSteps } from '../seed/backdateSteps.mjs';
import { createScenario } from '../seed/createScenario.mjs';
import { createOrders } from '../seed/documents.mjs';
import { seedAgency } from '../seed/seedDatabase.mjs';

const MEMBER = { role: 'coordinator', branchCodes: ['main'] };

const AGENCY = {
  name: 'Visiting Nurse and Hospice Association of the Greater Lakes Region',
  emailDomain: 'visitingnurseandhospiceassociation.example',
  branches: [
    {
      code: 'main',
      name: 'Northwest Suburbs and Lake County Regional Operations Center',
      timeZone: 'America/Chicago',
    },
  ],
  members: {
    'alexandria.featherstonehaugh': {
      ...MEMBER,
      displayName:
        'Alexandria Featherstonehaugh-Wolfeschlegelsteinhausen, RN BSN',
    },
    bartholomew: {
      ...MEMBER,
      displayName: 'Bartholomew Oluwadamilare Vanderbilt-Chukwuemeka III, LCSW',
    },
    sam: { ...MEMBER, displayName: 'Sam Rivera' },
  },
};

const SOURCE_FACILITY =
  'Our Lady of Perpetual Help Skilled Nursing and Rehabilitation Center';
const LONG_TEXT =
  'The daughter wants a call before any visit. The gate code and the parking directions are at https://portal.perpetualhelp.example/discharges/instructions/4f9c2a71b8e34d05a6c7';

async function seedReferral(context, user, teammate) {
  const scenario = await createScenario(context, {
    externalId: 'REF-2027-PERPETUALHELP-000010475',
    branchCode: 'main',
    serviceLine: 'home_health',
    patientFirst: 'María de los Ángeles',
    patientLast: 'Fernández-Villalobos de la Cruz Montenegro',
    patientAddress:
      '14820 North Old Milwaukee Avenue, Building C, Apartment 1204, Lincolnshire, IL 60069',
    orderingPhysician: 'Dr. Venkatanarasimha Subramaniam-Rajagopalachari',
    sourceFacility: SOURCE_FACILITY,
    receivedAt: subMinutes(context.now, 100),
  });
  await scenario.addDocument(async referral => ({
    ...(await createOrders(referral)),
    name: 'Discharge_summary_and_medication_reconciliation_FINAL_signed.pdf',
  }));
  await scenario.addEmail({
    direction: 'in',
    from: `"${SOURCE_FACILITY}" <discharge.planning.department@perpetualhelp.example>`,
    to: `intake@${AGENCY.emailDomain}`,
    subject: `Fwd: Re: Home health referral from ${SOURCE_FACILITY}`,
    text: LONG_TEXT,
  });
  await scenario.startReview(teammate);
  await scenario.addFlag(teammate, 'other', LONG_TEXT);
  const question = await scenario.sendMessage(user, LONG_TEXT);
  await scenario.sendMessage(teammate, `@${user.user.displayName} noted.`, {
    replyTo: question,
    mentions: [user.user],
  });
}

/** Creates an agency in which every name is about 60 characters long. It also has a referral with no documents. */
export async function seedLongNames(backend, now) {
  const { platform, members } = await seedAgency(backend, AGENCY);
  const [user, teammate] = await Promise.all(
    [members['alexandria.featherstonehaugh'], members.bartholomew].map(member =>
      connectStaffClient(backend, member),
    ),
  );
  const context = { now, platform, steps: [] };

  await seedReferral(context, user, teammate);
  await platform.putReferral({
    externalId: 'R-1',
    branchCode: 'main',
    serviceLine: 'hospice',
    patientFirst: 'Li',
    patientLast: 'Ng',
    dob: '1939-02-11',
    sourceFacility: SOURCE_FACILITY,
    orderingPhysician: 'Dr. Wu',
    receivedAt: subMinutes(now, 240),
  });
  await user.http.post('/saved-views', {
    name: 'Home health referrals from Perpetual Help that need a call',
    query: 'perpetual help skilled nursing',
    filters: { assigneeId: teammate.user.id, hasFlags: true },
  });
  await Promise.all([user.close(), teammate.close()]);
  await backdateSteps(backend, context);
  return { platform, member: user.user, spareMember: members.sam };
}
