export * from './dialog';
export * from './sheet';
export * from './toast';
