export * from './httpClient';
export * from './mailInbox';
export * from './testImages';
export * from './testOrganisation';
export * from './testServer';
export * from './waitUntil';
