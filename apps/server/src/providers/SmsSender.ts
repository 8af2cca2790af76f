import { postJson } from './postJson';

export interface Sms {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

interface SmsGatewayOptions {
  url: string;
  token: string;
  timeoutMs: number;
}

export function createHttpSmsSender({ url, token, timeoutMs }: SmsGatewayOptions): SmsSender {
  return {
    async sendSms(sms) {
      await postJson({
        url,
        body: JSON.stringify(sms),
        headers: { Authorization: `Bearer ${token}` },
        timeoutMs,
      });
    },
  };
}
