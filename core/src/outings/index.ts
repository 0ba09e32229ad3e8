export const outingsContract = {};
