export const studioContract = {};
