export const profileContract = {};
