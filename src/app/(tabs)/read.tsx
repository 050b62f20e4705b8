export { ReadScreen as default } from '@/features/read/read-screen';
