import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Genre } from '@/domain/genre';
import { BookCover } from '@/ui/book-cover';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

const THUMBNAIL_WIDTH = 38;

interface WorkOptionProps {
  title: string;
  description: string;
  /** Omit it for a work that does not exist yet. */
  coverGenre?: Genre;
  isSelected: boolean;
  onSelect: () => void;
}

export function WorkOption({
  title,
  description,
  coverGenre,
  isSelected,
  onSelect,
}: WorkOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.option}
    >
      {coverGenre ? (
        <BookCover genre={coverGenre} width={THUMBNAIL_WIDTH} />
      ) : (
        <View style={styles.emptyCover}>
          <Icon icon={Plus} size={18} color="textSecondary" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 12 },
  emptyCover: {
    width: THUMBNAIL_WIDTH,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 3,
    borderColor: colors.textSecondary,
  },
  text: { flex: 1 },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.textSecondary,
  },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
