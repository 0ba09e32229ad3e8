export const alertsContract = {};
