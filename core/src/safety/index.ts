export const safetyContract = {};
