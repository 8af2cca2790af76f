import { formatPesos } from '@pasyal/core/rules/money';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { z } from 'zod';
import type { PaymentRequest } from '../src/providers/PaymentGateway';
import { FAKE_PAYMENT_PAGE_PATH, type FakePaymentGateway } from '../test/FakePaymentGateway';

const outcomeSchema = z.enum(['succeed', 'fail', 'stayPending']).optional();

/** In a phone's browser the page follows `returnUrl`; in the preview's frame it posts it instead. */
function renderPaymentPage({ description, amountCentavos, returnUrl }: PaymentRequest): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test payment gateway</title>
  <style>
    body { display: grid; gap: 12px; align-content: center; min-height: 90vh; margin: 0 auto; padding: 0 24px;
      max-width: 360px; font: 16px system-ui, sans-serif; text-align: center; color: #0f172a; background: #fff; }
    h1 { margin: 0; font-size: 40px; }
    p { margin: 0 0 12px; color: #475569; }
    button { height: 52px; border: 1px solid #cbd5e1; border-radius: 12px; background: #fff; font: inherit; font-weight: 700; }
    button[value='succeed'] { border: 0; color: #fff; background: #15803d; }
  </style>
  <body data-return-url="${escapeHtml(returnUrl)}">
    <p>Test payment gateway. No money moves.</p>
    <h1>${formatPesos(amountCentavos)}</h1>
    <p>${escapeHtml(description)}</p>
    <button value="succeed">Approve payment</button>
    <button value="fail">Decline payment</button>
    <button value="stayPending">Leave pending</button>
    <script>
      document.querySelectorAll('button').forEach(button => button.addEventListener('click', async () => {
        await fetch('?outcome=' + button.value, { method: 'POST' });
        if (parent === window) location.href = document.body.dataset.returnUrl;
        else parent.postMessage(document.body.dataset.returnUrl, '*');
      }));
    </script>
  </body>
</html>`;
}

/** Serves the fake gateway's payment page. A POST without `outcome` uses the gateway's own. */
export function createPaymentPageRouter(context: { paymentGateway: FakePaymentGateway }): Router {
  const path = `${FAKE_PAYMENT_PAGE_PATH}/:paymentId` as const;
  return Router()
    .get(path, (request, response) => {
      response.send(renderPaymentPage(context.paymentGateway.getPayment(request.params.paymentId)));
    })
    .post(path, async (request, response) => {
      await context.paymentGateway.submitPayment(
        request.params.paymentId,
        outcomeSchema.parse(request.query.outcome),
      );
      response.status(204).end();
    });
}
