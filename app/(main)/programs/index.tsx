export { ProgramListScreen as default } from '@/features/programs/program-list-screen';
