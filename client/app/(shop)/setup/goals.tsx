import { GoalsScreen } from '@/features/goals/GoalsScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('editSetup', GoalsScreen);
