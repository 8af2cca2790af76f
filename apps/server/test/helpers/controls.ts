import { addMinutes } from 'date-fns/addMinutes';
import { runAllJobs } from '../../dev/runAllJobs';
import { TEST_START_TIME } from '../FakeClock';
import type { PaymentOutcome } from '../FakePaymentGateway';
import { getTestContext } from '../testServer';

export { getLoggedErrors, resetTestServer } from '../testServer';

export function setClock(instant: Date | string) {
  getTestContext().clock.setTime(instant);
}

export function advanceClock({ minutes }: { minutes: number }) {
  setClock(addMinutes(getTestContext().clock.now(), minutes));
}

export function runJobs() {
  return runAllJobs(getTestContext());
}

export function getLatestCode(recipient?: string) {
  return getTestContext().messageSender.getLatestCode(recipient);
}

export function setPaymentOutcome(outcome: PaymentOutcome) {
  getTestContext().paymentGateway.outcome = outcome;
}

export function setGatewayAvailable(isAvailable: boolean) {
  getTestContext().paymentGateway.isAvailable = isAvailable;
}

/** Restores the clock and the gateway's behavior, and keeps all data. */
export function resetControls() {
  setClock(TEST_START_TIME);
  setPaymentOutcome('succeed');
  setGatewayAvailable(true);
}
