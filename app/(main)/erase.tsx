export { EraseScreen as default } from '@/features/erase/erase-screen';
