export {executeStatement} from './executeStatement';
export {selectReportPage, streamReportRows} from './reports.repository';
