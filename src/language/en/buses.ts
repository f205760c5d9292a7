export const buses = {};
