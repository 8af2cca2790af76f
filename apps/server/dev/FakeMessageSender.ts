import type { Email, EmailSender } from '../src/providers/EmailSender';
import type { Sms, SmsSender } from '../src/providers/SmsSender';

/** Keeps each email and SMS, and passes it to `logMessage` instead of delivering it. */
export class FakeMessageSender implements EmailSender, SmsSender {
  readonly messages: Sms[] = [];
  isAvailable = true;

  constructor(private readonly logMessage?: (message: Sms) => void) {}

  sendEmail({ to, text }: Email): Promise<void> {
    return this.sendSms({ to, text });
  }

  sendSms(message: Sms): Promise<void> {
    if (!this.isAvailable)
      return Promise.reject(new Error('FakeMessageSender.isAvailable is false'));
    this.messages.push(message);
    this.logMessage?.(message);
    return Promise.resolve();
  }

  /** Returns the code in the latest message to `recipient`, or to anyone without `recipient`. */
  getLatestCode(recipient?: string): string | undefined {
    const message = this.messages.findLast(({ to }) => recipient === undefined || to === recipient);
    return message?.text.match(/\d{6}/)?.[0];
  }
}
