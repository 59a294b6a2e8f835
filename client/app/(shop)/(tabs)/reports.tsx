import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('viewReports', ReportsScreen);
