export { BuyButton } from './buy-button';
export { Deliveries } from './deliveries';
export { MyClips } from './my-clips';
export { SaveOriginal } from './save-original';
export { LogNote } from './log-note';
