import { SetupScreen } from '@/features/setup/SetupScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('editSetup', SetupScreen);
