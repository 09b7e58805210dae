export {expect} from '@playwright/test';
export * from './fixtures';
export * from './page.utils';
export * from './viewports';
