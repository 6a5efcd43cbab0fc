import { screen, userEvent } from '@testing-library/react-native';

import { buildRecord, USER } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { buildFlag, openRecord } from '../../support/referralDetail';

/** The refetch after a change stays pending, so the tab shows only that change's response. */
async function openFlags(flags, options) {
  const runtime = await openRecord(buildRecord({ flags }), {
    tab: 'flags',
    ...options,
  });
  runtime.server.deferResponse(`GET ${runtime.path}/record`);
  return runtime;
}

async function fillFlag(note) {
  await pressButton('Add flag');
  await userEvent.press(screen.getByRole('radio', { name: 'Clinical' }));
  await userEvent.paste(screen.getByLabelText('Note'), note);
}

test('says when there are no flags', async () => {
  await openFlags([]);

  expect(screen.getByText('No flags')).toBeOnTheScreen();
});

test('lists an added flag', async () => {
  const { server, path, referralId } = await openFlags([]);
  server.setResponse(`POST ${path}/flags`, ({ body }) =>
    buildFlag({ ...body, referralId }),
  );
  await fillFlag('  Fall risk ');

  await pressButton('Save');

  expect(screen.getByLabelText('Clinical')).toHaveTextContent(/Fall risk/);
});

test('disables Save until a kind is chosen', async () => {
  await openFlags([]);

  await pressButton('Add flag');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the note when the request fails', async () => {
  await openFlags([]);
  await fillFlag('Fall risk');

  await pressButton('Save');

  expect(screen.getByDisplayValue('Fall risk')).toBeOnTheScreen();
});

test('asks before discarding a typed note', async () => {
  await openFlags([]);
  await fillFlag('Fall risk');

  await pressButton('Close');

  expect(screen.getByText('Discard this flag?')).toBeOnTheScreen();
});

test('shows who resolved a flag', async () => {
  const flag = buildFlag();
  const { server, referralId } = await openFlags([flag]);
  server.setResponse(`POST /flags/${flag.id}/resolve`, {
    ...flag,
    referralId,
    open: false,
    resolvedBy: USER.id,
    resolvedAt: '2026-03-02T17:00:00Z',
  });

  await pressButton('Resolve');

  expect(screen.getByText(/Resolved by Dana Whitfield/)).toBeOnTheScreen();
});

test.each(['Add flag', 'Resolve'])('disables %s offline', async name => {
  await openFlags([buildFlag()], { isOnline: false });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
