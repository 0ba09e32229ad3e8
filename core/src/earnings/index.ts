export const earningsContract = {};
