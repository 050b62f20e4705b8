import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GENRES } from '@/domain/genre';
import { BookCover } from '@/ui/book-cover';
import { Icon } from '@/ui/icon';
import { RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

const COVER_WIDTH = 20;

/** A decorative picture of a shelf that moves from one phone to another through a file. */
export function TransferIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <PhoneFrame>
        {GENRES.map((genre) => (
          <BookCover key={genre} genre={genre} width={COVER_WIDTH} />
        ))}
      </PhoneFrame>
      <Icon icon={ChevronRight} size={18} color="accent" />
      <View style={styles.file}>
        <Icon icon={FileText} size={26} color="accent" />
      </View>
      <Icon icon={ChevronRight} size={18} color="accent" />
      <PhoneFrame>
        {GENRES.map((genre) => (
          <View key={genre} style={styles.emptyCover} />
        ))}
      </PhoneFrame>
    </View>
  );
}

function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.phone}>
      <View style={styles.speaker} />
      <View style={styles.covers}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  phone: {
    width: 60,
    height: 96,
    alignItems: 'center',
    gap: 9,
    paddingTop: 6,
    borderWidth: 1.5,
    borderRadius: 12,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  speaker: {
    width: 16,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
  },
  covers: {
    width: 2 * COVER_WIDTH + 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 5,
  },
  emptyCover: {
    width: COVER_WIDTH,
    height: 27,
    borderRadius: 2,
    backgroundColor: colors.surfaceMuted,
  },
  file: { padding: 14, borderRadius: RADII.pill, backgroundColor: colors.accentMuted },
}));
