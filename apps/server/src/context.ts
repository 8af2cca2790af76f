import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { EmailSender } from './providers/EmailSender';
import type { MediaStorage } from './providers/MediaStorage';
import type { PaymentGateway } from './providers/PaymentGateway';
import type { SmsSender } from './providers/SmsSender';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to the server. An absent provider turns its methods off. */
export interface AppContext {
  db: Database;
  clock: Clock;
  logger: Logger;
  /** The origin at which clients and the payment gateway reach this server. */
  publicUrl: string;
  authSecret: string;
  trustedProxyCount: number;
  /** The built admin console, served at `/admin`. In development, Vite serves it instead. */
  adminDirectory?: string;
  mediaStorage: MediaStorage;
  emailSender?: EmailSender;
  smsSender?: SmsSender;
  paymentGateway?: PaymentGateway;
}
