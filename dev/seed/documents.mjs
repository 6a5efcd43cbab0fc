import { format, parseISO, subHours } from 'date-fns';
import { createPdf } from '../fixtures/createPdf.mjs';

const DISCHARGE_PACKET_PAGE_COUNT = 40;

const formatDate = isoDate => format(parseISO(isoDate), 'MM/dd/yyyy');

function buildPatientSection(referral) {
  return {
    heading: 'Patient',
    rows: [
      ['Name', `${referral.patientLast}, ${referral.patientFirst}`],
      ['Date of birth', formatDate(referral.dob)],
      ['Address', referral.patientAddress],
      ['Phone', referral.patientPhone],
    ],
  };
}

function buildDiagnosisSection(referral) {
  return {
    heading: 'Diagnoses',
    rows: referral.diagnoses.map(({ code, text }) => [code, text]),
  };
}

function buildPhysicianSection(referral) {
  return {
    heading: 'Attending physician',
    rows: [
      ['Name', referral.orderingPhysician],
      ['NPI', referral.orderingPhysicianNpi],
      [
        'Case manager',
        `${referral.sourceContactName}, ${referral.sourceContactPhone}`,
      ],
    ],
  };
}

function buildPage(referral, title, ...sections) {
  return {
    title,
    sections: [
      buildPatientSection(referral),
      buildDiagnosisSection(referral),
      ...sections,
      buildPhysicianSection(referral),
    ],
  };
}

function buildProgressNote(referral, index) {
  const chartedAt = subHours(
    referral.receivedAt,
    4 * (DISCHARGE_PACKET_PAGE_COUNT - index),
  );
  return buildPage(referral, `Progress Note ${index + 1}`, {
    heading: `Charted ${format(chartedAt, 'MM/dd/yyyy HH:mm')}`,
    rows: [
      [
        'Blood pressure',
        `${118 + (index % 7) * 3}/${70 + (index % 5) * 2} mmHg`,
      ],
      ['Pulse', `${68 + (index % 9) * 2} per minute`],
      ['Oxygen saturation', `${93 + (index % 5)}% on room air`],
      [
        'Assessment',
        'Alert and oriented. Short of breath on exertion. Walks 40 feet with a walker and standby assistance.',
      ],
      [
        'Plan',
        'Continue medications and daily weights. Home with services when stable.',
      ],
    ],
  });
}

async function createDocument(referral, { name, type, pages }) {
  const content = await createPdf({
    organization: referral.sourceFacility,
    pages,
  });
  return { name, type, content };
}

export function createFaceSheet(referral) {
  const pages = [buildPage(referral, 'Face Sheet')];
  return createDocument(referral, {
    name: 'Face sheet.pdf',
    type: 'face_sheet',
    pages,
  });
}

export function createOrders(referral) {
  const services =
    referral.serviceLine === 'hospice'
      ? 'Evaluate and admit to hospice. Comfort medications per protocol.'
      : 'Skilled nursing twice a week for four weeks. Physical therapy to evaluate and treat.';
  const page = buildPage(referral, 'Physician Orders', {
    heading: 'Orders',
    rows: [
      ['Services', services],
      ['Requested start', formatDate(referral.requestedStart)],
      ['Signature', `Electronically signed by ${referral.orderingPhysician}`],
    ],
  });
  return createDocument(referral, {
    name: 'Signed orders.pdf',
    type: 'orders',
    pages: [page],
  });
}

export function createDischargePacket(referral) {
  const pages = Array.from(
    { length: DISCHARGE_PACKET_PAGE_COUNT },
    (_, index) => buildProgressNote(referral, index),
  );
  return createDocument(referral, {
    name: 'Discharge packet.pdf',
    type: 'h_and_p',
    pages,
  });
}
