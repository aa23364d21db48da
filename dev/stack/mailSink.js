import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailSink() {
  /** @type {import('mailparser').ParsedMail[]} Oldest first. */
  const messages = [];
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(address, session, callback) {
      callback(isAvailable ? null : new Error('The mail sink is unavailable'));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => {
    // A stopped API server resets its pooled connections.
    if (error.code !== 'ECONNRESET') {
      console.error(error);
    }
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,

    /** @param {boolean} value False makes the sink refuse every message. */
    setAvailable(value) {
      isAvailable = value;
    },

    stop: () => smtpServer.close(),
  };
}
