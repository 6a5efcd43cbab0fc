import { screen } from '@testing-library/react-native';

import { ChatTab } from '../../src/screens/chat/ChatTab';
import { buildMessage, createChatRuntime, REFERRAL_ID } from './chat';
import { renderWithProviders } from './renderWithProviders';

export const renderChatTab = (runtime, targetMessage) =>
  renderWithProviders(
    <ChatTab referralId={REFERRAL_ID} targetMessage={targetMessage} />,
    runtime,
  );

/** Renders a thread that has one message from TEAMMATE unless `options` say otherwise. */
export async function renderChat(options) {
  const serverMessages = [buildMessage(1)];
  const runtime = await createChatRuntime({ serverMessages, ...options });
  await renderChatTab(runtime);
  return runtime;
}

export const getInput = () => screen.getByLabelText('Message');
