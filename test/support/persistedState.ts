/** Redux slices that every test starts with, unless it overrides them. */
export const INITIAL_PERSISTED_STATE = {privacy: {noticeAnswer: 'agreed'}};

/** Encodes `slices` in redux-persist's storage format: a JSON object of JSON strings. */
export const serializePersistedState = slices =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(slices).map(([name, state]) => [
        name,
        JSON.stringify(state),
      ]),
    ),
  );
