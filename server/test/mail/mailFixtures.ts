import jsQR from 'jsqr';
import {createTransport} from 'nodemailer';
import {PNG} from 'pngjs';
import {afterEach, beforeEach} from 'vitest';
import {startInbox} from '../../dev/inbox/startInbox.ts';

/** Delivers the test server's e-mails over SMTP to a new inbox for each test. */
export function useInbox(server) {
  let inbox;
  beforeEach(async () => {
    inbox = await startInbox();
    server.context.mailer = createTransport(inbox.smtpUrl, {
      from: 'tickets@example.com',
    });
  });
  afterEach(() => inbox.close());

  return {
    /** Runs the due jobs and returns the inbox's messages, newest first. */
    async receiveEmails(recipient?) {
      await server.runJobs();
      return inbox.listMessages(recipient);
    },
    stop: () => inbox.close(),
    async restart() {
      inbox = await startInbox(inbox.port);
    },
  };
}

/** Returns the text in each QR image that the message's HTML shows. */
export function decodeQrImages({html}) {
  return [...html.matchAll(/src="data:image\/png;base64,([^"]+)"/g)].map(
    ([, base64]) => {
      const {data, width, height} = PNG.sync.read(
        Buffer.from(base64, 'base64'),
      );
      return jsQR(data, width, height).data;
    },
  );
}
