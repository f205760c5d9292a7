import {
  parseText,
  createFieldSchema,
  stripInvisibleCharacters,
} from '../validation';

const MIDDLE_DOTS =
  / ?[\u00b7\u0387\u2022\u2027\u2219\u22c5\u25cf\u2e31\u30fb\uff0e\uff65] ?/g;

/** Never Unicode-normalised: that would turn some ideographs into others. */
export const personNameField = createFieldSchema(rawText =>
  parseText(
    stripInvisibleCharacters(rawText)
      .replace(/\s+/g, ' ')
      .replace(MIDDLE_DOTS, '·'),
    100,
  ),
);

/** Keeps the last character, as banks and utilities do. */
export const maskName = (name: string): string => {
  const characters = Array.from(name);
  const hidden = Math.min(characters.length - 1, 3);
  return hidden > 0 ? `${'*'.repeat(hidden)}${characters.pop()}` : '*';
};
