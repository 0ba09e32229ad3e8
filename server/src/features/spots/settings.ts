export const spotsSettings = {};
