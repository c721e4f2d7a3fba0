export { MemorialScreen as default } from '@/features/memorial/memorial-screen';
