import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPieceRoute } from '@/providers/routes';
import { IconButton } from '@/ui/icon-button';
import { StackHeader } from '@/ui/stack-header';

interface ReviseHeaderProps {
  pieceId: string;
  isListOpen: boolean;
  onToggleList: () => void;
}

export function ReviseHeader({ pieceId, isListOpen, onToggleList }: ReviseHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StackHeader
      title={t(isListOpen ? 'revise.list.open' : 'revise.title')}
      onBack={isListOpen ? onToggleList : undefined}
    >
      <IconButton
        icon={List}
        label={t(isListOpen ? 'revise.list.close' : 'revise.list.open')}
        color={isListOpen ? 'accent' : 'textPrimary'}
        onPress={onToggleList}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t('revise.rules.title')}
        onPress={() => router.navigate('/style-rules')}
      />
      <IconButton
        icon={History}
        label={t('common.piece.history')}
        onPress={() => router.navigate(getPieceRoute(pieceId, 'history'))}
      />
    </StackHeader>
  );
}
