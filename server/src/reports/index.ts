export {selectReportPage, streamReportRows} from './reports.repository';
