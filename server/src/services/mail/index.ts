import { createTransport } from 'nodemailer';
import { z } from 'zod';

export const mailSettings = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Surf Clips <no-reply@localhost>'),
};

/** Plain text only, so that nothing a person typed can become markup. */
export interface Message {
  to: string;
  subject: string;
  text: string;
  unsubscribeUrl?: string;
}

export interface Mail {
  send(message: Message): Promise<void>;
}

/** The mail server said no to the recipient for good, so sending again will not help. */
export const isMailRefused = (error: unknown): boolean =>
  z.object({ command: z.literal('RCPT TO'), responseCode: z.number().min(500) }).safeParse(error).success;

export function smtpMail(url: string, from: string): Mail {
  const transport = createTransport(url);
  return {
    async send({ unsubscribeUrl, ...message }) {
      const headers = unsubscribeUrl && {
        'List-Unsubscribe': `<${unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
      await transport.sendMail({ ...message, from, ...(headers && { headers }) });
    },
  };
}

/** Local mode: one line a message. The subject of a sign-in mail holds the code. */
export const terminalMail: Mail = {
  send({ to, subject }) {
    console.log(`Mail to ${to}: ${subject.replace(/\p{Cc}/gu, ' ')}`);
    return Promise.resolve();
  },
};
