export const createFakePhotoPicker = () => ({});
