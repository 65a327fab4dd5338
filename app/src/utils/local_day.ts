import { format } from 'date-fns/format';

/** The `YYYY-MM-DD` of a moment, where this device is. */
export const localDay = (moment: string): string => format(moment, 'yyyy-MM-dd');
