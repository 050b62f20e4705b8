export { GrowthScreen as default } from '@/features/growth/growth-screen';
