import { ListRoute } from '@/features/lists/ListRoute';
import { guarded } from '@/features/shell/guarded';

export default guarded('editSetup', ListRoute);
