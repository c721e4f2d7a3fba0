export { LovedOneFormScreen as default } from '@/features/memorial/form/loved-one-form-screen';
