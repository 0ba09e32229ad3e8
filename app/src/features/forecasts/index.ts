export { ForecastCredit } from './credit';
export { ForecastChip } from './forecast-chip';
export { useForecast } from './queries';
export { SpotForecast } from './spot-forecast';
export { WindArrow } from './wind-arrow';
export { Glance } from './glance';
export { SessionTide, SpotTides } from './tides/spot-tides';
export { useWindUnit } from './wind-unit';
export { useHourWords } from './describe-hour';
