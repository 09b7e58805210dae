import type {ServerTexts} from '../en';
import {accounts} from './accounts';
import {labels} from './labels';
import {receipts} from './receipts';
import {spreadsheets} from './spreadsheets';
import {statements} from './statements';

export const de: ServerTexts = {
  accounts,
  labels,
  receipts,
  spreadsheets,
  statements,
};
