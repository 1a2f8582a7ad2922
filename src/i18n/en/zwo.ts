export const zwo = {};
