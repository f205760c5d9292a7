export const createFakeMaps = () => ({});
