import { ReportScreen } from '@/features/reports/ReportScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('viewReports', ReportScreen);
