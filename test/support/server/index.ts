export * from './httpClient';
export * from './mailInbox';
export * from './testServer';
export * from './waitUntil';
