import { act, screen, userEvent } from '@testing-library/react-native';

import { onlineChanged } from '../../../src/store/appStatusSlice';
import { buildId, buildRecord } from '../../support/factories';
import {
  buildEmail,
  createRecordRuntime,
  openRecord,
  renderDetail,
} from '../../support/referralDetail';

const BODY_TEXT = 'She goes home on Friday.';

function buildEmailRecord(emailOverrides, documents = []) {
  const id = buildId();
  const emails = emailOverrides.map(overrides =>
    buildEmail({ referralId: id, ...overrides }),
  );
  return buildRecord({ referral: { id }, emails, documents });
}

const openEmails = (record, options) =>
  openRecord(record, { tab: 'emails', ...options });

test('says when there are no emails', async () => {
  await openEmails(buildRecord());

  expect(screen.getByText('No emails')).toBeOnTheScreen();
});

test('expands only the newest email', async () => {
  await openEmails(buildEmailRecord([{}, { bodyText: 'Older text' }]));

  expect(screen.getByText(BODY_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Older text')).toBeNull();
});

test('reads offline after the referral was opened on another tab', async () => {
  const { store } = await openRecord(buildEmailRecord([{}]));
  await act(async () => store.dispatch(onlineChanged(false)));

  await userEvent.press(screen.getByRole('tab', { name: 'Emails, 1' }));

  expect(screen.getByText(BODY_TEXT)).toBeOnTheScreen();
});

test('says offline that a body was never fetched', async () => {
  await openEmails(buildEmailRecord([{}]), { isOnline: false });

  expect(screen.getByText(/isn't saved on this phone/)).toBeOnTheScreen();
});

test('offers Retry when the bodies fail to load', async () => {
  const runtime = await createRecordRuntime(buildEmailRecord([{}]));
  runtime.server.setError(`GET ${runtime.path}/emails`, 500, {});

  await renderDetail(runtime, 'emails');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('opens an attachment that is a document', async () => {
  const attachment = { id: buildId(), name: 'orders.pdf', sizeBytes: 2048 };
  const { onNavigate, referralId } = await openEmails(
    buildEmailRecord([{ attachmentDocIds: [attachment.id] }], [attachment]),
  );

  await userEvent.press(screen.getByRole('button', { name: /orders\.pdf/ }));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'DocumentViewer',
    params: { referralId, documentId: attachment.id },
  });
});

test('names an attachment that is not a document', async () => {
  await openEmails(buildEmailRecord([{ skippedAttachmentNames: ['a.xlsx'] }]));

  expect(screen.getByText('a.xlsx')).toBeOnTheScreen();
});
