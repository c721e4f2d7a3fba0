export { AlbumScreen as default } from '@/features/memorial/albums/album-screen';
