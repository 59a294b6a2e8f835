import { SubscriptionScreen } from '@/features/billing/SubscriptionScreen';
import { guarded } from '@/features/shell/guarded';

export default guarded('manageBilling', SubscriptionScreen);
