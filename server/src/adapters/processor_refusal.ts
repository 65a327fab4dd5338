/** The processor said no, and nothing happened. After any other error, the outcome is unknown. */
export class ProcessorRefusal extends Error {}
