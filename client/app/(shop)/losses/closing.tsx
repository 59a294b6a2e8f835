export { ClosingScreen as default } from '@/features/record/closing/ClosingScreen';
