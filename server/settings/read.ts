import {z} from 'zod';

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(
      ['Linban cannot start. Check these settings:', ...problems].join('\n  '),
    );
  }
}

/** Reads groups of settings from one environment, and names every one that is missing or invalid. */
export const readSettings = <Groups extends Record<string, z.ZodType>>(
  groups: Groups,
  environment: Record<string, string | undefined>,
) => {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = z
    .object(groups)
    .safeParse(
      Object.fromEntries(Object.keys(groups).map(group => [group, variables])),
      {error: issue => (issue.input === undefined ? 'is not set' : undefined)},
    );
  if (!result.success) {
    throw new SettingsError(
      result.error.issues.map(
        ({path, message}) => `${path.slice(1).join('.')}: ${message}`,
      ),
    );
  }
  return result.data;
};
