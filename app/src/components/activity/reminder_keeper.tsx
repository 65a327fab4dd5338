import type { ReactNode } from 'react';
import { useReminders } from '@/hooks/activity/use_reminders';

export default function ReminderKeeper(): ReactNode {
  useReminders();
  return null;
}
