export const goodsContract = {};
