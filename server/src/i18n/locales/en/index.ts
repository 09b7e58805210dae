import {accounts} from './accounts';
import {labels} from './labels';
import {receipts} from './receipts';
import {spreadsheets} from './spreadsheets';
import {statements} from './statements';

export const en = {accounts, labels, receipts, spreadsheets, statements};

/** Every other language has this type. A text with variable parts is a function. */
export type ServerTexts = typeof en;
