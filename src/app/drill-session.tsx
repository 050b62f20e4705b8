export { DrillSessionScreen as default } from '@/features/drill/drill-session-screen';
