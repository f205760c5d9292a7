import {z} from 'zod';
import {instant} from '../../../domain/time';
import {stopAtFirstInvalidElement} from '../../../domain/validation';

describe('stopAtFirstInvalidElement', () => {
  const schema = stopAtFirstInvalidElement(z.array(z.string()));

  test('keeps every element of a valid array', () => {
    expect(schema.parse(['a', 'b'])).toEqual(['a', 'b']);
  });

  test('reports only the first invalid element', () => {
    expect(schema.safeParse(['a', 1, 2]).error.issues).toMatchObject([
      {path: [1]},
    ]);
  });
});

test.each(['0000-06-01T00:00:00Z', '9999-12-31T23:00:00-08:00'])(
  'the timestamp %s is out of range',
  text => {
    expect(instant.safeParse(text).success).toBe(false);
  },
);
