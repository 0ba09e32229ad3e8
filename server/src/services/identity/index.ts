export * from './identity-tokens.ts';
