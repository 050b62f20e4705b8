import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LiteraryText } from '@/domain/literature/literary-text';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';

export function TitleBlock({ text }: { text: LiteraryText }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const details = [text.authorLabel, t(`common.genre.${text.genre}`), text.publishedYear];
  return (
    <View style={styles.block}>
      <Text role="heading" variant="title" align="center">
        {text.title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {details.filter((detail) => detail !== null).join(' · ')}
      </Text>
      <View style={styles.introduction}>
        <Text variant="captionStrong" color="accent">
          {t('read.reader.introduction')}
        </Text>
        <Text color="textSecondary" scale={0.95}>
          {text.introduction}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { gap: 4, paddingTop: 28, paddingBottom: 26 },
  introduction: {
    gap: 4,
    marginTop: 20,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
