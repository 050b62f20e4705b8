export { ChapterScreen as default } from '@/features/works/reader/chapter-screen';
