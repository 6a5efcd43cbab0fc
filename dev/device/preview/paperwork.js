export const FRAME_SIZE = { width: 1500, height: 2000 };

const SHEET = { width: 1240, height: 1604, margin: 90 };
const FORMS = [
  {
    title: 'Patient Face Sheet',
    fields: {
      Patient: 'Eleanor Whitfield',
      'Date of birth': '03/14/1941',
      Address: '218 Alder Court, Fairview',
      Phone: '(555) 010-0142',
      'Primary payer': 'Medicare Part A and B',
      'Emergency contact': 'Daniel Whitfield (son)',
      'Admitted from': 'Emergency department',
      Allergies: 'Penicillin, sulfa',
    },
  },
  {
    title: 'Physician Orders',
    fields: {
      'Primary diagnosis': 'I50.22 Chronic systolic heart failure',
      'Skilled nursing': '2 visits a week for 4 weeks',
      'Physical therapy': 'Evaluate and treat',
      Medication: 'Furosemide 40 mg by mouth daily',
      Diet: '2 g sodium, 1.5 L fluid limit',
      Monitoring: 'Daily weight; report a gain over 3 lb',
      Equipment: 'Rolling walker, shower chair',
      'Start of care': 'Within 48 hours of discharge',
    },
  },
  {
    title: 'History and Physical',
    fields: {
      'Chief complaint': 'Shortness of breath for 3 days',
      History: 'Hypertension, type 2 diabetes',
      Vitals: 'BP 138/82, HR 88, SpO2 94%',
      Lungs: 'Crackles at both bases',
      Extremities: '2+ edema to mid-shin',
      Mobility: 'Needs help to leave home',
      Assessment: 'Heart failure exacerbation, improving',
      Plan: 'Discharge with home health',
    },
  },
];

function drawText(
  context,
  text,
  { x = SHEET.margin, y, font, color = '#1c2430' },
) {
  context.font = font;
  context.fillStyle = color;
  context.fillText(text, x, y);
}

function drawRule(context, y, thickness) {
  context.fillStyle = '#9aa3ad';
  context.fillRect(SHEET.margin, y, SHEET.width - 2 * SHEET.margin, thickness);
}

function drawForm(context, pageNumber) {
  const { title, fields } = FORMS[(pageNumber - 1) % FORMS.length];
  const labelStyle = { font: 'bold 24px sans-serif', color: '#59636e' };

  drawText(context, 'FAIRVIEW GENERAL HOSPITAL', { ...labelStyle, y: 120 });
  drawText(context, title, { y: 200, font: 'bold 62px serif' });
  drawText(context, `Page ${pageNumber}`, {
    x: 950,
    y: 200,
    font: 'bold 48px sans-serif',
  });
  drawRule(context, 236, 6);
  Object.entries(fields).forEach(([label, value], index) => {
    const y = 310 + index * 130;
    drawText(context, label.toUpperCase(), { ...labelStyle, y });
    drawText(context, value, { y: y + 52, font: '38px monospace' });
    drawRule(context, y + 76, 2);
  });
  drawText(context, 'A. Okafor, MD', {
    y: 1440,
    font: 'italic 60px serif',
    color: '#1d3f94',
  });
  drawRule(context, 1464, 2);
  drawText(context, 'SIGNATURE (FICTIONAL SAMPLE)', { ...labelStyle, y: 1504 });
}

/** Draws a numbered form that lies slightly askew on a desk. */
export function drawPaperwork(context, { pageNumber, isTorchOn }) {
  context.save();
  context.fillStyle = isTorchOn ? '#7a614a' : '#4d3d2f';
  context.fillRect(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  context.translate(FRAME_SIZE.width / 2, FRAME_SIZE.height / 2);
  context.rotate(pageNumber % 2 === 0 ? 0.008 : -0.01);
  context.translate(-SHEET.width / 2, -SHEET.height / 2);
  context.fillStyle = isTorchOn ? '#ffffff' : '#efece4';
  context.fillRect(0, 0, SHEET.width, SHEET.height);
  drawForm(context, pageNumber);
  context.restore();
}
