export { CompanySetupScreen as default } from '@/features/auth/CompanySetupScreen';
