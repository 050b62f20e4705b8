import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LiteraryTextMetadata } from '@/domain/literature/literary-text';
import { useServices } from '@/providers/services-context';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { VirtualList } from '@/ui/virtual-list';

import { ExternalLinkRow } from './external-link-row';

const WIKISOURCE_URL = 'https://ko.wikisource.org';
const WIKISOURCE_LICENSE_URL = 'https://creativecommons.org/licenses/by-sa/4.0';

export function LiteratureCredits(): ReactNode {
  const texts = useServices().literature.listTexts();
  const authorLabels = [...new Set(texts.map((text) => text.authorLabel))].sort();
  return (
    <VirtualList
      data={authorLabels}
      keyExtractor={(authorLabel) => authorLabel}
      estimatedItemSize={260}
      ListHeaderComponent={<CorpusNotice />}
      renderItem={({ item: authorLabel }) => (
        <AuthorSection
          authorLabel={authorLabel}
          texts={texts.filter((text) => text.authorLabel === authorLabel)}
        />
      )}
    />
  );
}

function CorpusNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Text>{t('read.credits.publicDomain')}</Text>
      <Text>{t('read.credits.modelWritten')}</Text>
      <Text>{t('read.credits.transcriptions')}</Text>
      <Card style={styles.links}>
        <ExternalLinkRow label={t('read.credits.wikisource')} url={WIKISOURCE_URL} />
        <Divider />
        <ExternalLinkRow label={t('read.credits.wikisourceLicense')} url={WIKISOURCE_LICENSE_URL} />
      </Card>
    </View>
  );
}

interface AuthorSectionProps {
  authorLabel: string;
  texts: readonly LiteraryTextMetadata[];
}

function AuthorSection({ authorLabel, texts }: AuthorSectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const deathYear = texts[0]?.authorDeathYear ?? null;
  return (
    <View style={styles.section}>
      <View style={styles.author}>
        <Text role="heading" variant="heading">
          {authorLabel}
        </Text>
        {deathYear !== null && (
          <Text variant="caption" color="textSecondary">
            {t('read.credits.deathYear', { year: deathYear })}
          </Text>
        )}
      </View>
      {texts.map(({ id, title, source }) => (
        <View key={id}>
          <Text variant="excerpt">{title}</Text>
          <Text selectable variant="caption" color="textSecondary">
            {`GitHub ${source.repository} · ${source.path}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { gap: 12, paddingVertical: 8 },
  links: { marginTop: 4, paddingVertical: 4 },
  section: { gap: 8, paddingVertical: 16, borderBottomWidth: 1, borderColor: colors.border },
  author: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
}));
