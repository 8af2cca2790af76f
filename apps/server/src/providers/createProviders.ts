import type { Logger } from 'pino';
import type { Config } from '../config';
import type { AppContext } from '../context';
import { createSmtpEmailSender } from './EmailSender';
import { createHttpPaymentGateway } from './httpPaymentGateway';
import { createDirectoryMediaStorage } from './MediaStorage';
import { createHttpSmsSender } from './SmsSender';

const PROVIDER_TIMEOUT_MS = 8_000;

type Providers = Pick<AppContext, 'mediaStorage' | 'emailSender' | 'smsSender' | 'paymentGateway'>;

export function createProviders(config: Config, logger: Logger): Providers {
  const timeoutMs = PROVIDER_TIMEOUT_MS;
  const providers: Providers = {
    mediaStorage: createDirectoryMediaStorage(config.MEDIA_DIRECTORY),
  };

  if (config.SMTP_URL && config.EMAIL_FROM) {
    providers.emailSender = createSmtpEmailSender({
      url: config.SMTP_URL,
      from: config.EMAIL_FROM,
      timeoutMs,
    });
  } else {
    logger.warn('SMTP_URL is not set: sign-in by email is off');
  }

  if (config.SMS_GATEWAY_URL && config.SMS_GATEWAY_TOKEN) {
    providers.smsSender = createHttpSmsSender({
      url: config.SMS_GATEWAY_URL,
      token: config.SMS_GATEWAY_TOKEN,
      timeoutMs,
    });
  } else {
    logger.warn('SMS_GATEWAY_URL is not set: sign-in by mobile number is off');
  }

  if (config.PAYMENT_GATEWAY_URL && config.PAYMENT_GATEWAY_SECRET) {
    providers.paymentGateway = createHttpPaymentGateway({
      url: config.PAYMENT_GATEWAY_URL,
      secret: config.PAYMENT_GATEWAY_SECRET,
      timeoutMs,
    });
  } else {
    logger.warn(
      'PAYMENT_GATEWAY_URL is not set: every payment method except cash on delivery is off',
    );
  }
  return providers;
}
