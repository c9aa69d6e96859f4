export * from './colors';
export * from './compound-colors';
export * from './illustration-colors';
export * from './layout';
export * from './site-colors';
export * from './typography';
