/** Set at build time; see docs/phones.md. */
export const serverUrl: string = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000')
  .origin;
