/** Set at build time; see docs/phones.md. */
export const serverUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';
