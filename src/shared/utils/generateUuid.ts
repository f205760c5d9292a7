/** A random UUID for a client-generated row id. It is not a secret: React Native has no `crypto`. */
export const generateUuid = (): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
