import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RevisionEntry } from '@/services/revisions/load-revision-history';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface RevisionListItemProps {
  revision: RevisionEntry;
  time: string;
  onPress: () => void;
}

export function RevisionListItem({ revision, time, onPress }: RevisionListItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const difference = revision.lengthDifference;
  const length = t('common.characterCount', { count: revision.characterCount });
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <View style={styles.text}>
        <Text variant="heading">{time}</Text>
        <Text>{t(`history.reason.${revision.reason}`)}</Text>
        <View style={styles.lengths}>
          <Text variant="caption" color="textSecondary">
            {length}
          </Text>
          {difference !== 0 && (
            <Text variant="caption" color={difference > 0 ? 'success' : 'textSecondary'}>
              {t(difference > 0 ? 'history.longer' : 'history.shorter', {
                difference: Math.abs(difference),
              })}
            </Text>
          )}
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 15,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  lengths: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 2 },
}));
