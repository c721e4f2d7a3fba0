export { MemoryEditorScreen as default } from '@/features/memorial/editor/memory-editor-screen';
