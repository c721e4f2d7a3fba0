export { PhotoViewerScreen as default } from '@/features/memorial/viewer/photo-viewer-screen';
