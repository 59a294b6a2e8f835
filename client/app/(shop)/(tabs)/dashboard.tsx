import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('viewReports', DashboardScreen);
