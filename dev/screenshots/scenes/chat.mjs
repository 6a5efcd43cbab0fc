import {
  chooseMessageAction,
  getComposer,
  openMessageMenu,
} from '../../../e2e/support/chat.mjs';
import {
  defineScene,
  failRequests,
  goOffline,
  holdRequests,
  openFullReferral,
  openLongReferral,
  openNewReferral,
} from './steps.mjs';

const MESSAGES_URL = /\/messages(\?|$)/;
const MESSAGE_TEXT =
  'Please ask the daughter to have the medication bottles out.';

const openChat = defineScene(openFullReferral, 'Chat');
const openLongChat = defineScene(openLongReferral, 'Chat');
const typeMessage =
  text =>
  ({ page }) =>
    getComposer(page).pressSequentially(text);

const refuseMessages = ({ page }) =>
  page.routeWebSocket(/\/ws$/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(text => {
      const { type, clientId } = JSON.parse(text);
      if (type === 'message.send') {
        socket.send(
          JSON.stringify({ type: 'error', code: 'rate_limited', clientId }),
        );
      } else {
        server.send(text);
      }
    });
  });

export const CHAT_SCENES = {
  chat: openChat,
  'chat-loading': defineScene(holdRequests(MESSAGES_URL), openChat),
  'chat-empty': defineScene(openNewReferral, 'Chat'),
  'chat-error': defineScene(failRequests(MESSAGES_URL), openChat),
  'chat-offline': defineScene(openChat, goOffline),
  'chat-long-names': defineScene(openLongChat, typeMessage('@')),
  'chat-mention': defineScene(openChat, typeMessage('Will do. @')),
  'chat-menu': defineScene(openChat, ({ page }) =>
    openMessageMenu(page, MESSAGE_TEXT),
  ),
  'chat-reply': defineScene(
    openChat,
    ({ page }) => chooseMessageAction(page, MESSAGE_TEXT, 'Reply'),
    typeMessage('I’ll call her now.'),
  ),
  'chat-failed-message': defineScene(
    refuseMessages,
    openChat,
    typeMessage('Will do.'),
    'Send',
  ),
  'chat-draft-discarded': defineScene(
    openChat,
    typeMessage('Will do.'),
    'Back',
    failRequests(/\/record/, 404, 'not_found'),
    /Okafor/,
  ),
  'chat-missing-items': defineScene(openFullReferral, 'Request missing items'),
};
