import { withReading } from '@/hooks/imports/shot_placing';

const printing = (id, photoUrls = []) => ({
  title: 'Reef King',
  sure: false,
  copies: [{ item: { id, title: 'Reef King', collectionId: 'binder', photoUrls } }],
});
const rowTaken = (...suggestions) => withReading([], { key: 'shot' }, suggestions, 'binder').item?.id;

test('an unsure photo takes its only row, but not another printing when it is scanned again', () => {
  expect(rowTaken(printing('plain'))).toBe('plain');
  expect(rowTaken(printing('plain'), printing('full art'))).toBeUndefined();
  expect(rowTaken(printing('plain'), printing('full art', ['/media/1']))).toBeUndefined();
});
