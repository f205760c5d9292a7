import {z} from 'zod';

export class SettingsError extends Error {}

/** Reads groups of settings from one environment, and names every one that is missing or wrong. */
export const readSettings = <Groups extends Record<string, z.ZodType>>(
  groups: Groups,
  environment: Record<string, string | undefined>,
) => {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = z
    .object(groups)
    .safeParse(
      Object.fromEntries(Object.keys(groups).map(group => [group, given])),
      {error: issue => (issue.input === undefined ? 'is not set' : undefined)},
    );
  if (!result.success) {
    const lines = result.error.issues.map(
      ({path, message}) => `  ${path.slice(1).join('.')}: ${message}`,
    );
    throw new SettingsError(
      ['Linban cannot start. Check these settings:', ...lines].join('\n'),
    );
  }
  return result.data;
};
