export { StyleRulesScreen as default } from '@/features/revise/style-rules-screen';
