export { LossListScreen as default } from '@/features/losses/LossListScreen';
