import express, { Router } from 'express';
import { z } from 'zod';
import { advanceLatestOrder } from './advanceLatestOrder';
import type { DevContext } from './DevContext';
import { issueParkingTicket } from './issueParkingTicket';
import { runAllJobs } from './runAllJobs';
import { TEST_CODES } from './testCodes';
import { TEST_LOGINS } from './testLogins';

/** The endpoints behind the preview's dev controls. Each action responds with a `message`. */
export function createControlRouter(context: DevContext): Router {
  return Router()
    .use(express.json())
    .get('/state', (_request, response) => {
      response.json({
        now: context.clock.now(),
        latestCode: context.messageSender.getLatestCode(),
        logins: TEST_LOGINS,
        codes: TEST_CODES,
      });
    })
    .post('/clock', async (request, response) => {
      const { now } = z.object({ now: z.coerce.date() }).parse(request.body);
      context.clock.setTime(now);
      await runAllJobs(context);
      response.json({ message: 'Clock set, and due jobs run' });
    })
    .post('/orders/advance', async (_request, response) => {
      response.json(await advanceLatestOrder(context));
    })
    .post('/parking-tickets', async (_request, response) => {
      response.json(await issueParkingTicket(context));
    });
}
