import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

export function ExternalLinkRow({ label, url }: { label: string; url: string }): ReactNode {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const openAction = useAction(openUrl, { errorMessage: t('read.credits.openFailed') });
  return (
    <ListRow
      role="link"
      label={label}
      description={url.replace('https://', '')}
      accessory={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
      onPress={() => openAction.run(url)}
    />
  );
}
