import { z } from 'zod';
import { Timestamp } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

export const PAYMENT_REMINDER_HOURS = 6;
/** iOS keeps an app's soonest 64 scheduled notifications. */
export const MAX_REMINDERS = 60;

export const Reminder = z.object({ at: Timestamp, text: z.string(), link: z.string() });
export type Reminder = z.infer<typeof Reminder>;

export const reminderRoutes = defineRoutes('activity', {
  list: {
    method: 'GET',
    path: '/me/reminders',
    summary: 'The endings and payment deadlines that a phone should announce by itself, soonest first',
    access: 'account',
    response: z.object({ reminders: z.array(Reminder) }),
  },
});
