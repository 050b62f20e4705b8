export { RevisionScreen as default } from '@/features/history/revision-screen';
