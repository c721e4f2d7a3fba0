export { CreateBackupScreen as default } from '@/features/backup/export/create-backup-screen';
