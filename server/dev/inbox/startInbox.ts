import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer, type SMTPServerSession} from 'smtp-server';

const MAX_MESSAGE_COUNT = 500;

export interface InboxMessage {
  id: string;
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  /** Inline images are embedded as data URLs. */
  html: string;
  receivedAt: Date;
}

export interface Inbox {
  smtpUrl: string;
  port: number;
  /** Newest first. */
  listMessages(recipient?: string): InboxMessage[];
  close(): Promise<void>;
}

function buildMessage(
  mail: ParsedMail,
  {envelope}: SMTPServerSession,
): InboxMessage {
  return {
    id: randomUUID(),
    to: envelope.rcptTo.map(({address}) => address),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    receivedAt: new Date(),
  };
}

/** Starts a loopback SMTP server that keeps the latest messages in memory. */
export async function startInbox(requestedPort = 0): Promise<Inbox> {
  let messages: InboxMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        const message = buildMessage(mail, session);
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // A sender that stops in the middle of a message resets its connection, and resends later.
  server.on('error', () => {});
  const listener = server.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    port,
    listMessages: recipient =>
      messages.filter(({to}) => !recipient || to.includes(recipient)),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
