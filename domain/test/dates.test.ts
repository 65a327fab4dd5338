import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateOrderShownBy, formatDate, parseDate } from '../src/core/dates.ts';

test.each([
  '2024-03-21',
  '2024/3/21',
  '20240321',
  '2024-03-21T23:30:00Z',
  '3/21/24',
  '21/03/2024 4:05 PM',
  '21.3.2024',
  'Mar 21, 2024',
  'Thursday, March 21st, 2024',
  '21-Mar-24',
  '21. März 2024',
  '21 de marzo de 2024',
  '2024年3月21日',
])('reads %s', (typed) => expect(parseDate(typed)).toEqual({ date: '2024-03-21' }));

test.each(['', 'soon', '2024', 'Mar 2024', '30/02/2024', '1 box 2024'])('refuses "%s"', (typed) =>
  expect(parseDate(typed)).toEqual({ problem: expect.stringContaining('Enter a date') }),
);

test('a date with two readings needs an order', () => {
  expect(parseDate('03/04/2021').readings).toEqual({ month_first: '2021-03-04', day_first: '2021-04-03' });
  expect(parseDate('03/04/2021', 'day_first')).toEqual({ date: '2021-04-03' });
  expect(['21/04/2021', '04/21/2021', '03/04/2021'].map(dateOrderShownBy)).toEqual([
    'day_first',
    'month_first',
    undefined,
  ]);
});

test('a formatted date reads back', () => {
  const days = fc.date({ min: new Date('1800-01-01'), max: new Date('2200-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(days, (day) => {
      const date = day.toISOString().slice(0, 10);
      expect(parseDate(formatDate(date))).toEqual({ date });
    }),
    { seed: 1 },
  );
});
