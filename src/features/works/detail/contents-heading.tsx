import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkSummary } from '@/domain/works/work';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { getWorkReaderRoute } from '../work-routes';

export function ContentsHeading({ work }: { work: WorkSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {t('works.contents')}
      </Text>
      {work.genre !== 'poem' && work.finishedPieceCount > 0 && (
        <Touchable onPress={() => router.navigate(getWorkReaderRoute(work.id))} style={styles.link}>
          <Icon icon={BookOpen} size={16} color="accent" />
          <Text variant="captionStrong" color="accent">
            {t('works.readAll')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 16,
    paddingHorizontal: SCREEN_MARGIN,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
