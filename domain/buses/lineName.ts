import type {Language} from '../language';

/** `28` as `Line 28` or `28路`. A name that is more than a code, such as `机场专线`, is unchanged. */
export const formatLineName = (line: string, language: Language): string =>
  /^[A-Z]{0,2}\d+[A-Z]?$/i.test(line)
    ? {en: `Line ${line}`, zh: `${line}路`}[language]
    : line;
