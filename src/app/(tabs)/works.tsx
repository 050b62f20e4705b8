export { WorksScreen as default } from '@/features/works/shelf/works-screen';
