import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const PARSER_OPTIONS = {skipImageLinks: true, skipTextToHtml: true};

/** A loopback SMTP server that records every message and can be stopped. */
export async function startSmtpServer() {
  const emails = [];
  const sockets = new Set();
  let isStopped = false;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      const recipient = envelope.rcptTo[0].address;
      simpleParser(stream, PARSER_OPTIONS).then(mail => {
        const contentIds = mail.attachments.map(({cid}) => cid);
        emails.push({
          recipient,
          content: [mail.subject, mail.text, ...contentIds].join('\n'),
        });
        callback();
      }, callback);
    },
  });
  // A killed instance resets its connections.
  server.on('error', () => {});

  // The port stays bound while stopped, so that no other process can take it.
  const listener = server.listen(0, '127.0.0.1');
  listener.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (isStopped) {
      socket.destroy();
    }
  });
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    emails,
    stop() {
      isStopped = true;
      sockets.forEach(socket => socket.destroy());
    },
    resume() {
      isStopped = false;
    },
  };
}
