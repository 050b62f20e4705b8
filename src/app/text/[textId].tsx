export { ReaderScreen as default } from '@/features/read/reader-screen';
