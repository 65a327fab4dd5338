import type { PushService } from '@/types/push_service';

/** A closed page can show nothing. */
export const reminders: PushService['reminders'] = undefined;
