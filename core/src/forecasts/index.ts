export const forecastsContract = {};
