export const cleanupContract = {};
