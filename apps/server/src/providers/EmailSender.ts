import { createTransport } from 'nodemailer';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  sendEmail(email: Email): Promise<void>;
}

interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs: number;
}

export function createSmtpEmailSender({ url, from, timeoutMs }: SmtpOptions): EmailSender {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ from, ...email });
    },
  };
}
