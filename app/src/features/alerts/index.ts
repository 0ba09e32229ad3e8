export { SpotAlertToggle } from './spot-alert-toggle';
