import { ImportScreen } from '@/features/catalogue/import/ImportScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('editSetup', ImportScreen);
