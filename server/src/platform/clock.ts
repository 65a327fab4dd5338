export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The only source of the time, so that the test clock reaches every rule. */
export class Clock {
  offsetMs = 0;

  now(): Date {
    return this.after(0);
  }

  after(milliseconds: number): Date {
    return new Date(Date.now() + this.offsetMs + milliseconds);
  }
}
