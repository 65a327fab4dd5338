import type { ImportQuestion } from '@vitrine/domain/collections/imports';
import { NO_CURRENCY } from '@vitrine/domain/core/money';
import { invalidField } from '#platform/http/errors.ts';
import { CURRENCY_CODES } from '../vocabulary/values.ts';

const IF_UNANSWERED = {
  encoding: 'The first reading is used.',
  kind: 'Those items get no kind of their own, and are filed under Other.',
  dateOrder: 'Such dates are kept as typed, in a private field.',
  decimalMark: 'Such prices are kept as typed, in a private field.',
  currency: `The amounts are kept with no currency (${NO_CURRENCY}), and are totalled apart.`,
  valueDate: 'The values are dated today.',
  ticks: 'Every row becomes an item, with its tick in a private field.',
  set: 'The set is named after the sheet or the file.',
  code: 'Those rows are named by their set and number.',
  runs: 'Each run stays one item.',
  runPrices: 'The prices of runs are kept as typed, in a private field.',
  counts: 'The names stay as they are.',
  namedOnce: 'The blanks stay blank.',
};

/** Collects each question once, and gives the answer where there is one. */
export class Interview {
  readonly questions: ImportQuestion[] = [];
  /** What the preview tells without asking. */
  readonly remarks: string[] = [];
  readonly #answers: Record<string, string>;

  constructor(answers: Record<string, string>) {
    this.#answers = answers;
  }

  /** With `sheet`, the question is about that sheet alone. A map keeps options in order where their ids are numbers. */
  ask<Option extends string>(
    topic: keyof typeof IF_UNANSWERED,
    text: string,
    labels: Record<Option, string> | Map<Option, string>,
    sheet = '',
  ): Option | undefined {
    const id = sheet ? `${topic}:${sheet}` : topic;
    const pairs = labels instanceof Map ? [...labels] : Object.entries<string>(labels);
    const options = pairs.map(([id, label]) => ({ id, label }));
    const takesText = topic === 'set' || undefined;
    if (!this.questions.some((question) => question.id === id))
      this.questions.push({ id, text, options, takesText, ifUnanswered: IF_UNANSWERED[topic] });
    const answer = this.#answers[id]?.trim() || undefined;
    const ids = options.map((option) => option.id);
    const isOffered =
      !answer || takesText || ids.includes(answer) || (id === 'currency' && CURRENCY_CODES.has(answer));
    if (!isOffered) throw invalidField(`answers.${id}`, `Answer with one of: ${ids.join(', ')}.`);
    return answer as Option | undefined;
  }

  remark(text: string, sheet = ''): void {
    this.remarks.push(sheet ? `${sheet}: ${text}` : text);
  }
}
