import { ReceiptScreen } from '@/features/billing/ReceiptScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('manageBilling', ReceiptScreen);
