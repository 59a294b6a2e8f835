import { ItemsScreen } from '@/features/catalogue/ItemsScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('editSetup', ItemsScreen);
