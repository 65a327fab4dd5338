/** The processor said no, and nothing happened. After any other error, the outcome is unknown. */
export class ProcessorRefusal extends Error {}

export const cannotSettle = (currency: string): string =>
  `Selling is off on this server, because its card processor cannot pay sellers in ${currency}.`;
