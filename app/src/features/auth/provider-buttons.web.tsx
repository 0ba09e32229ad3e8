import type * as Native from './provider-buttons';

/** Both providers' web buttons load their scripts, which the web app does not allow. It signs in by e-mail. */
export const ProviderButtons: typeof Native.ProviderButtons = () => null;
