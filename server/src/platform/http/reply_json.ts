import type { Page } from '@vitrine/domain/core/common';
import { z } from 'zod';

type Writer = (value: unknown) => string;

function wholeWriter(schema: z.ZodType): Writer {
  // Compiled at its first use, to keep start-up short.
  let shape: z.ZodType | undefined;
  return (value) => JSON.stringify((shape ??= z.compile(schema)).parse(value));
}

function pageWriter(entry: z.ZodType): Writer {
  const write = wholeWriter(entry);
  const written = new WeakMap<object, string>();
  function writeOnce(value: object): string {
    const json = written.get(value) ?? write(value);
    if (Object.isFrozen(value)) written.set(value, json);
    return json;
  }
  return (page) => {
    const { items, nextCursor } = page as Page<object>;
    return `{"items":[${items.map(writeOnce).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  };
}

/** Writes a reply through its schema, so that an undeclared field cannot leave. A page's frozen entries pass only once. */
export function jsonWriter(schema: z.ZodType): Writer {
  const fields = schema instanceof z.ZodObject ? schema.shape : {};
  const entry = Object.keys(fields).join() === 'items,nextCursor' && (fields.items as z.ZodArray).element;
  return entry instanceof z.ZodObject ? pageWriter(entry) : wholeWriter(schema);
}
