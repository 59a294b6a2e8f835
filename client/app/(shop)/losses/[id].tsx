export { LossDetailScreen as default } from '@/features/losses/LossDetailScreen';
