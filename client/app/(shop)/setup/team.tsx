import { guarded } from '@/features/shell/guarded';
import { TeamScreen } from '@/features/team/TeamScreen';

export default guarded('manageTeam', TeamScreen);
