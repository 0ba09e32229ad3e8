export const goodsSettings = {};
