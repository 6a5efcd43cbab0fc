import { once } from 'node:events';
import http from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../stack/network.mjs';
import { renderMailboxPage } from './renderMailboxPage.mjs';

const SIGN_IN_CODE = /\b\d{6}\b/;

async function parseMessage(stream, envelope) {
  const { subject = '', text = '' } = await simpleParser(stream);
  return {
    to: envelope.rcptTo.map(recipient => recipient.address.toLowerCase()),
    subject,
    text,
    code: text.match(SIGN_IN_CODE)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}

function createSmtpServer(onMessage) {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope)
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
}

function createMailboxServer(messages) {
  return http.createServer((request, response) => {
    if (request.url === '/messages') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages));
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderMailboxPage(messages));
    }
  });
}

/**
 * Starts an SMTP server that keeps mail in memory and delivers none. `mailboxUrl` shows the mail,
 * newest first, and `mailboxUrl`/messages returns it as JSON.
 */
export async function startMailSink({ mailboxPort, onOutput }) {
  const messages = [];
  const smtpServer = createSmtpServer(message => {
    messages.unshift(message);
    const summary = message.code ? `code ${message.code}` : message.subject;
    onOutput('mail', `${message.to.join(', ')}: ${summary}`);
  });
  smtpServer.on('error', error => onOutput('mail', error.message));
  const smtpListener = smtpServer.listen(0, LOOPBACK_HOST);
  const mailboxServer = createMailboxServer(messages);
  mailboxServer.listen(mailboxPort, LOOPBACK_HOST);
  await Promise.all([
    once(smtpListener, 'listening'),
    once(mailboxServer, 'listening'),
  ]);

  return {
    smtpPort: smtpListener.address().port,
    mailboxUrl: `http://${LOOPBACK_HOST}:${mailboxServer.address().port}`,
    async stop() {
      mailboxServer.close().closeAllConnections();
      await new Promise(resolve => smtpServer.close(resolve));
    },
  };
}
