export { ForecastCredit } from './credit';
export { ForecastChip } from './forecast-chip';
export { useForecast } from './queries';
export { SpotForecast } from './spot-forecast';
export { WindArrow } from './wind-arrow';
