export const legalSettings = {};
