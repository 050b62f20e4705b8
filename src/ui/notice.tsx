import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { RADII } from './theme';
import { useTheme } from './theme-context';
import { Touchable } from './touchable';

const TONES = {
  info: { icon: Info, color: 'textSecondary', background: 'surfaceMuted' },
  success: { icon: CircleCheck, color: 'success', background: 'successMuted' },
  error: { icon: CircleAlert, color: 'accent', background: 'accentMuted' },
} as const;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  actions?: readonly NoticeAction[];
  maxFontSizeMultiplier?: number;
}

/** An inline message. A screen reader announces a success or an error when it appears. */
export function Notice({
  tone,
  message,
  actions = [],
  maxFontSizeMultiplier,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { icon, color, background } = TONES[tone];

  useEffect(() => {
    if (tone !== 'info') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon icon={icon} size={18} color={color} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()} style={styles.action}>
              <Text variant="label" color="accent" maxFontSizeMultiplier={maxFontSizeMultiplier}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: RADII.button },
  row: { flexDirection: 'row', gap: 8 },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -10,
  },
  action: { justifyContent: 'center', paddingHorizontal: 10 },
});
