export { LovedOneScreen as default } from '@/features/memorial/page/loved-one-screen';
