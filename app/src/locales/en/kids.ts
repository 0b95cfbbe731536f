export const kids = {};
