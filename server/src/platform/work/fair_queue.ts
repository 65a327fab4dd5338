interface Waiting {
  cost: number;
  start(): void;
}

/** Runs work while its costs fit in a capacity. People take turns, so one with much to do delays another by one task. */
export class FairQueue {
  /** In the order of their turns. */
  readonly #waiting = new Map<string, Waiting[]>();
  readonly #capacity: number;
  #used = 0;

  constructor(capacity: number) {
    this.#capacity = capacity;
  }

  waitingFor(personId: string): number {
    return this.#waiting.get(personId)?.length ?? 0;
  }

  get waiting(): number {
    return [...this.#waiting.values()].reduce((sum, tasks) => sum + tasks.length, 0);
  }

  /** Work that costs more than the capacity runs alone. */
  async run<Result>(personId: string, work: () => Promise<Result>, asked = 1): Promise<Result> {
    const cost = Math.min(Math.ceil(asked), this.#capacity);
    await new Promise<void>((start) => {
      const tasks = this.#waiting.get(personId) ?? [];
      tasks.push({ cost, start });
      this.#waiting.set(personId, tasks);
      this.#startWhatFits();
    });
    try {
      return await work();
    } finally {
      this.#used -= cost;
      this.#sendToBack(personId);
      this.#startWhatFits();
    }
  }

  #sendToBack(personId: string): void {
    const tasks = this.#waiting.get(personId);
    this.#waiting.delete(personId);
    if (tasks?.length) this.#waiting.set(personId, tasks);
  }

  #startWhatFits(): void {
    for (const [personId, tasks] of this.#waiting) {
      const [next] = tasks;
      if (!next || this.#used + next.cost > this.#capacity) return;
      this.#used += next.cost;
      tasks.shift();
      this.#sendToBack(personId);
      next.start();
    }
  }
}
