export type * from './spreadsheet.types';
export {sendSpreadsheet, SPREADSHEET_RESPONSE} from './spreadsheetResponse';
