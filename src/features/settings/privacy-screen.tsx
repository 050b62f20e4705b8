import ExternalLink from 'lucide-react-native/icons/external-link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { useContentPadding } from '@/ui/use-content-padding';

const AD_POLICY_URL = 'https://policies.google.com/technologies/partner-sites';
const TOPIC_ICONS = { device: Smartphone, files: Share, ads: Megaphone, purchase: Store };

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const contentPadding = useContentPadding();
  const openAdPolicy = useAction(() => openUrl(AD_POLICY_URL), {
    errorMessage: t('settings.openFailed'),
  });

  return (
    <Screen>
      <StackHeader title={t('settings.links.privacy.label')} />
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {t('settings.privacy.headline')}
          </Text>
          <Text color="textSecondary">{t('settings.privacy.summary')}</Text>
        </View>
        <TopicCard topic="device" />
        <TopicCard topic="files" />
        <TopicCard topic="ads">
          <Button
            role="link"
            variant="secondary"
            icon={ExternalLink}
            label={t('settings.privacy.adPolicy')}
            onPress={() => openAdPolicy.run()}
          />
        </TopicCard>
        <TopicCard topic="purchase" />
      </ScrollView>
    </Screen>
  );
}

interface TopicCardProps {
  topic: keyof typeof TOPIC_ICONS;
  children?: ReactNode;
}

function TopicCard({ topic, children }: TopicCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <Icon icon={TOPIC_ICONS[topic]} size={20} color="accent" />
        <Text role="heading" variant="heading" style={styles.cardHeading}>
          {t(`settings.privacy.${topic}.heading`)}
        </Text>
      </View>
      <Text>{t(`settings.privacy.${topic}.body`)}</Text>
      <Text color="textSecondary">{t(`settings.privacy.${topic}.note`)}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  introduction: { gap: 4, paddingVertical: 8 },
  card: { gap: 12 },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cardHeading: { flex: 1 },
});
