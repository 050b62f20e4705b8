import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDailyPrompt } from '@/catalog/prompts';
import { useStartDraft } from '@/providers/use-start-draft';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ManuscriptGrid } from '@/ui/manuscript-grid';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

export function DailyPromptCard({ date, streak }: { date: string; streak: number }): ReactNode {
  const { t } = useTranslation();
  const startDraft = useStartDraft();
  const { subject, question } = getDailyPrompt(date);

  return (
    <Touchable
      aria-label={`${t('write.prompt.title')}: ${subject}. ${question}`}
      onPress={() => startDraft({ genre: 'free', title: subject, guide: question })}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="captionStrong" color="accent" style={styles.fill}>
            {t('write.prompt.title')}
          </Text>
          {streak > 0 && (
            <>
              <Icon icon={Flame} size={14} color="textSecondary" />
              <Text variant="caption" color="textSecondary">
                {t('write.prompt.streak', { count: streak })}
              </Text>
            </>
          )}
        </View>
        <ManuscriptGrid text={subject} cellCount={8} />
        <View style={styles.row}>
          <Text color="textSecondary" style={styles.fill}>
            {question}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  fill: { flex: 1 },
});
