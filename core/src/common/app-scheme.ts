/** Links of the form `surfclips://path` open the phone app. */
export const APP_SCHEME = 'surfclips';
