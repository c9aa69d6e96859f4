export * from './color-picker';
export * from './date-time-fields';
export * from './field';
export * from './number-field';
export * from './search-field';
export * from './text-field';
export * from './weekday-picker';
