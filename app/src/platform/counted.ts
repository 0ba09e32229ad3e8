/** `1 clip` or `3 clips`, for English nouns. */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;
