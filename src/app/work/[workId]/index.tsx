export { WorkDetailScreen as default } from '@/features/works/detail/work-detail-screen';
