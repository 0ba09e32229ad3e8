import { pino, type Logger } from 'pino';

export type Log = Logger;

/** JSON lines on standard error; standard output is for the person at the terminal. */
export const createLog = (level: string): Log => pino({ level }, process.stderr);
