import {isStorable} from '../../../domain/language';
import {serializeExport} from '../../../src/screens/privacy/exportParts';

// The odd padding puts a surrogate pair across one of the first two part boundaries.
const LARGE_EXPORT = {
  exportedAt: '2027-01-08T01:00:00.000Z',
  text: `${'𠮷'.repeat(75_000)}x${'𠮷'.repeat(50_000)}`,
};

test('the parts of a large export concatenate to the whole document', () => {
  const parts = serializeExport(LARGE_EXPORT);

  expect(parts).toHaveLength(3);
  expect(JSON.parse(parts.join(''))).toEqual(LARGE_EXPORT);
});

test('no part ends inside a surrogate pair', () => {
  expect(serializeExport(LARGE_EXPORT).every(isStorable)).toBe(true);
});
