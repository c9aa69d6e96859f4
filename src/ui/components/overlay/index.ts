export * from './dialog';
export * from './sheet';
export { SheetOpenListenerContext } from './sheet-context';
export * from './sheet-host';
export * from './toast';
