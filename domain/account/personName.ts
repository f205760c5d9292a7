import {
  createFieldSchema,
  parseText,
  stripInvisibleCharacters,
  toSingleLine,
} from '../validation';

const MAX_NAME_LENGTH = 100;
const MAX_MASK_LENGTH = 3;

const MIDDLE_DOT =
  / ?[\u00b7\u0387\u1427\u16eb\u2022\u2024\u2027\u2219\u22c5\u25cf\u2981\u2e31\u2e33\u30fb\ua78f\ufe52\uff0e\uff65] ?/g;

const IDEOGRAPH = '[\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{3ffff}]';
// Many keyboards have no middle dot, so users type a full stop.
const FULL_STOP_BETWEEN_IDEOGRAPHS = new RegExp(
  `(${IDEOGRAPH}) ?\\. ?(?=${IDEOGRAPH})`,
  'gu',
);
// Two-character names are often printed with a space that is not part of the name.
const SPACE_BETWEEN_IDEOGRAPHS = new RegExp(
  `(${IDEOGRAPH}) (?=${IDEOGRAPH})`,
  'gu',
);

/** Applies no Unicode normalisation, which would replace compatibility ideographs. */
export const personNameField = createFieldSchema(rawText =>
  parseText(
    toSingleLine(stripInvisibleCharacters(rawText))
      .replace(MIDDLE_DOT, '·')
      .replace(FULL_STOP_BETWEEN_IDEOGRAPHS, '$1·')
      .replace(SPACE_BETWEEN_IDEOGRAPHS, '$1'),
    MAX_NAME_LENGTH,
  ),
);

/** Keeps the last character of a Chinese name, as banks and utilities do, and the initials of a Latin one. */
export const maskName = (name: string): string => {
  if (/^[A-Za-z]{2}/.test(name)) {
    return name
      .split(' ')
      .map(([initial = '']) => `${initial}${'*'.repeat(MAX_MASK_LENGTH)}`)
      .join(' ');
  }
  const characters = Array.from(name);
  const maskLength = Math.min(characters.length - 1, MAX_MASK_LENGTH);
  return maskLength > 0 ? `${'*'.repeat(maskLength)}${characters.pop()}` : '*';
};
