import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const STYLES = `
  body { max-width: 640px; margin: 32px auto; padding: 0 16px; background: #f4f5fa; color: #191c28; font: 15px/1.5 system-ui, sans-serif; }
  article { margin: 12px 0; padding: 16px 20px; border-radius: 12px; background: #fff; }
  h2 { margin: 0; font-size: 16px; }
  small { color: #565b6e; }
  strong { display: block; font: 700 32px/1.6 ui-monospace, monospace; letter-spacing: 4px; user-select: all; }
  pre { margin: 8px 0 0; font: inherit; white-space: pre-wrap; }`;

function renderMessage({ to, subject, text, code, receivedAt }) {
  const time = new Date(receivedAt).toLocaleTimeString();
  return renderToStaticMarkup(
    createElement(
      'article',
      null,
      createElement('small', null, `To ${to.join(', ')} at ${time}`),
      createElement('h2', null, subject),
      code && createElement('strong', null, code),
      createElement('pre', null, text),
    ),
  );
}

export function renderMailboxPage(messages) {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<title>Porchlight mailbox</title>
<style>${STYLES}</style>
<h1>Mailbox</h1>
${messages.map(renderMessage).join('') || '<p>No mail yet. Request a sign-in code in the app.</p>'}
</html>`;
}
