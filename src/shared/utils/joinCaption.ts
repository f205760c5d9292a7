/** Joins the parts of a caption, leaving out those that are missing. */
export const joinCaption = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
