export { EditLossScreen as default } from '@/features/record/RecordScreen';
