export const DATABASE_NAME = 'ebbline';
export const OBJECT_STORE_NAME = 'entries';
