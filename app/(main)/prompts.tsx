export { PromptFilterScreen as default } from '@/features/prompt-filter/prompt-filter-screen';
