export { ReviseScreen as default } from '@/features/revise/revise-screen';
