import type { ReactNode } from 'react';
import { useAlerts } from '@/hooks/activity/use_alerts';

export default function AlertListener(): ReactNode {
  useAlerts();
  return null;
}
