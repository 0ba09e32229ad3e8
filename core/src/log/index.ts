export const logContract = {};
