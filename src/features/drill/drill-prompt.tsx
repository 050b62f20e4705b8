import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDrillLesson } from '@/catalog/drill-lessons';
import type { Drill } from '@/domain/drills/drill';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { LessonContent } from './lesson-content';

/** The technique with a link to its lesson, the instruction and the source sentence. */
export function DrillPrompt({ drill: { technique, source } }: { drill: Drill }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLessonOpen, setIsLessonOpen] = useState(false);
  const techniqueName = t(`common.drillTechnique.${technique}`);

  return (
    <View>
      <View style={styles.row}>
        <Text variant="captionStrong" color="accent" style={styles.technique}>
          {techniqueName}
        </Text>
        <Touchable onPress={() => setIsLessonOpen(true)} style={styles.row}>
          <Icon icon={Lightbulb} size={15} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('drill.lesson.open')}
          </Text>
        </Touchable>
      </View>
      <Text role="heading" variant="title">
        {getDrillLesson(technique).instruction}
      </Text>
      <View style={styles.source}>
        <Text variant="manuscript" color="textSecondary">
          {source}
        </Text>
      </View>
      {isLessonOpen && (
        <Sheet title={techniqueName} onClose={() => setIsLessonOpen(false)}>
          <LessonContent technique={technique} cardVariant="inset" />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  technique: { flex: 1 },
  source: { marginTop: 14, paddingLeft: 14, borderLeftWidth: 2, borderColor: colors.border },
}));
