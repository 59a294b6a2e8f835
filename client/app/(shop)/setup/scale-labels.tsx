import { ScaleLabelsScreen } from '@/features/scanning/ScaleLabelsScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('editSetup', ScaleLabelsScreen);
