import { StarterScreen } from '@/features/lists/StarterScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('editSetup', StarterScreen);
