export const writers = {};
