export * from './choose.ts';
export * from './payments.ts';
export * as standInTables from './stand-in/tables.ts';
