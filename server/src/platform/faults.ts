/** What is wrong with the machine. `other` covers a killed program, a store that does not answer and our own bugs. */
export type Fault = 'no_room' | 'no_memory' | 'no_tools' | 'other';

/** Says nothing about the work in hand, which should be tried again. */
export class MachineFault extends Error {
  readonly fault: Fault;

  constructor(fault: Fault, detail: string) {
    super(detail);
    this.fault = fault;
  }
}

/** A program died by its own doing, which a lack of memory can cause as well as its input. */
export class Crash extends MachineFault {
  constructor(detail: string) {
    super('other', detail);
  }
}

/** It did so twice on this work, on a sound machine. That proves nothing against a file, but trying often is waste. */
export class RepeatedCrash extends Crash {}

const BY_CODE: Record<string, Fault> = {
  ENOSPC: 'no_room',
  EDQUOT: 'no_room',
  EFBIG: 'no_room',
  XMinioStorageFull: 'no_room',
  ENOMEM: 'no_memory',
};

export function faultOf(error: unknown): Fault {
  if (error instanceof MachineFault) return error.fault;
  // The AWS SDK gives a store's code as the error's name.
  const { code, name } = Object(error) as NodeJS.ErrnoException;
  return BY_CODE[code ?? name] ?? 'other';
}
