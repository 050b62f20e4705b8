export { MovePieceScreen as default } from '@/features/works/picker/move-piece-screen';
