export { AnniversaryScreen as default } from '@/features/anniversary/anniversary-screen';
