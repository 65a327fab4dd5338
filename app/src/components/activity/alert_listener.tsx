import { lazy, type ReactNode } from 'react';
import { canRemind, useAlerts } from '@/hooks/activity/use_alerts';

const ReminderKeeper = lazy(() => import('./reminder_keeper'));

export default function AlertListener(): ReactNode {
  useAlerts();
  return canRemind && <ReminderKeeper />;
}
