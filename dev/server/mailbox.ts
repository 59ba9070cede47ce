import { SIGN_IN_CODE_LENGTH } from '@formcoach/contract';
import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export type SignInCodeListener = (email: string, code: string) => void;

export interface Mailbox {
  smtpUrl: string;
  /** Waits for a sign-in code sent to `email`, and returns the newest. Each code is returned once. */
  takeSignInCode(email: string): Promise<string>;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that accepts every message and forwards none. */
export async function startMailbox(onSignInCode?: SignInCodeListener): Promise<Mailbox> {
  const codeByEmail = new Map<string, string>();
  const events = new EventEmitter().setMaxListeners(Infinity);

  function storeSignInCode(email: string, text: string): void {
    const [code] = SIGN_IN_CODE_PATTERN.exec(text) ?? [];
    if (code === undefined) return;
    codeByEmail.set(email, code);
    onSignInCode?.(email, code);
    events.emit('code');
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const recipient of envelope.rcptTo) storeSignInCode(recipient.address, text);
        callback();
      }, callback);
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    async takeSignInCode(email) {
      for (;;) {
        const code = codeByEmail.get(email);
        codeByEmail.delete(email);
        if (code !== undefined) return code;
        await once(events, 'code');
      }
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
