export const earningsSettings = {};
