import {randomInt} from 'node:crypto';

const UCS2_CODING = 0x08;
const HEADER_INDICATOR = 0x40;
const MAX_UNSEGMENTED_LENGTH = 70;

/** Up to 67 UTF-16 code units, which leaves room for the header, never splitting a surrogate pair. */
const SEGMENT_PATTERN = /[^]{1,67}(?![\udc00-\udfff])/g;

const encodeUcs2 = (text: string) => Buffer.from(text, 'utf16le').swap16();

/** The content fields of the `submit_sm` commands that carry `text`. */
export const buildSegments = (text: string) => {
  if (text.length <= MAX_UNSEGMENTED_LENGTH) {
    return [{data_coding: UCS2_CODING, short_message: encodeUcs2(text)}];
  }
  const reference = randomInt(256);
  return (text.match(SEGMENT_PATTERN) ?? []).map(
    (segment, index, segments) => ({
      data_coding: UCS2_CODING,
      esm_class: HEADER_INDICATOR,
      short_message: Buffer.concat([
        // Header length, the concatenation element's id and length, then its three values.
        Buffer.from([5, 0, 3, reference, segments.length, index + 1]),
        encodeUcs2(segment),
      ]),
    }),
  );
};
