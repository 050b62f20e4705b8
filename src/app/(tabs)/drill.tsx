export { DrillHomeScreen as default } from '@/features/drill/drill-home-screen';
