import type { AppContext } from '../src/context';
import type { FakePaymentGateway } from '../test/FakePaymentGateway';
import type { AdjustableClock } from './AdjustableClock';
import type { FakeMessageSender } from './FakeMessageSender';

export interface DevContext extends AppContext {
  clock: AdjustableClock;
  paymentGateway: FakePaymentGateway;
  messageSender: FakeMessageSender;
}
