export const legalContract = {};
