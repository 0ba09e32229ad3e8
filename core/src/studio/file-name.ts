/** `kugenuma-2026-11-01-1250-mono.jpg`, for a frame 1250 ms into its clip. `day` is the day at the spot. */
export function frameFileName(
  spotName: string,
  day: string,
  frame: { frameMs: number; look: string; artStyle?: string | null },
): string {
  const words = `${spotName} ${day} ${frame.frameMs} ${frame.artStyle ?? frame.look}`
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${words?.join('-')}.jpg`;
}
