export { FinishScreen as default } from '@/features/works/picker/finish-screen';
