export { WriteHomeScreen as default } from '@/features/write/write-home-screen';
