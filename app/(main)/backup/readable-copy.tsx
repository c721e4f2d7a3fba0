export { ReadableCopyScreen as default } from '@/features/backup/export/readable-copy-screen';
