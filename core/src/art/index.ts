export const artContract = {};
