import {accounts} from './accounts';
import {labels} from './labels';
import {receipts} from './receipts';
import {spreadsheets} from './spreadsheets';
import {statements} from './statements';

export const en = {accounts, labels, receipts, spreadsheets, statements};
