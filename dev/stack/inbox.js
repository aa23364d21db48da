import escapeHtml from 'escape-html';

import { TEST_ACCOUNTS } from '../testLogins';
import { renderPage, sendHtml, sendJson, startHttpServer } from './httpServer';

function renderMessageList(messages) {
  const items = messages.map(
    (message, index) =>
      `<li><a href="/messages/${index}">${escapeHtml(message.subject)}</a>
      to ${escapeHtml(message.to.text)}</li>`
  );
  const list = `<ul>${items.reverse().join('')}</ul>`;
  return renderPage('Inbox', items.length > 0 ? list : 'No mail yet.');
}

/**
 * Serves the mail sink's messages, and the sessions of the one-tap test logins.
 *
 * @param {object} options
 * @param {string} options.bindHost
 * @param {number} [options.port]
 * @param {import('mailparser').ParsedMail[]} options.messages
 * @param {(account: object) => Promise<object>} options.createSession
 */
export function startInbox({ bindHost, port, messages, createSession }) {
  return startHttpServer({ bindHost, port }, async (request, response, url) => {
    const [, resource, key] = url.pathname.split('/');
    const account = TEST_ACCOUNTS.find(({ email }) => email === key);
    if (resource === 'sessions' && account) {
      response.setHeader('Access-Control-Allow-Origin', '*');
      sendJson(response, await createSession(account));
    } else if (resource === 'messages' && messages[key]) {
      sendHtml(response, messages[key].html);
    } else {
      sendHtml(response, renderMessageList(messages));
    }
  });
}
