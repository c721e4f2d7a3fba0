export { CrisisSupportScreen as default } from '@/features/support/crisis-support-screen';
