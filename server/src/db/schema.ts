export * from './account-tables';
export * from './agreement-tables';
