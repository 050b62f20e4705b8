export { WorkReaderScreen as default } from '@/features/works/reader/work-reader-screen';
