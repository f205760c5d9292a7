import type {DataExport} from '../../../domain/privacy/schemas';

/**
 * Android crashes when a shared text overflows the binder buffer, so a part has at most 100,000
 * UTF-16 code units. The lookahead keeps surrogate pairs together.
 */
const PART_PATTERN = /[^]{1,100000}(?![\udc00-\udfff])/g;

/** Serialises `dataExport` as JSON, in parts whose concatenation is the whole document. */
export const serializeExport = (dataExport: DataExport): string[] =>
  JSON.stringify(dataExport, null, 1).match(PART_PATTERN) ?? [];
