export { ShopLayout as default } from '@/features/shell/ShopLayout';
