import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './overlay';
import { OverlayTitle } from './overlay-title';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII, SCREEN_MARGIN, SHADOWS } from './theme';
import { createThemedStyles } from './theme-context';
import { useBackHandler } from './use-back-handler';
import { useScreenReaderFocus } from './use-screen-reader-focus';

const ANIMATION_CONFIG = { duration: 250 };

interface SheetProps {
  title?: string;
  onClose: () => void;
  /** Stays visible below the scrolling `children`. */
  footer?: ReactNode;
  /** The largest share of the window height that the sheet takes. */
  maxHeightRatio?: number;
  /** A fixed height above the bottom inset, within `maxHeightRatio`. The default fits the content. */
  height?: number;
  /** Identifies what `children` show. A new value scrolls them to the top. */
  contentKey?: string;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay onClose={props.onClose}>
      <SheetSurface {...props} />
    </Overlay>
  );
}

/** A bottom sheet that leaves the screen above it usable. Render it as the last child of `Screen`. */
export function InlineSheet(props: SheetProps): ReactNode {
  useBackHandler(props.onClose);
  return <SheetSurface maxHeightRatio={0.58} {...props} />;
}

function SheetSurface({
  title,
  onClose,
  footer,
  maxHeightRatio = 0.88,
  height,
  contentKey,
  onHeightChange,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * maxHeightRatio;
  const handleRef = useScreenReaderFocus<View>();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <Animated.View
      pointerEvents="box-none"
      exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
      style={styles.layer}
    >
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={ANIMATION_CONFIG}
          activeOffsetY={[-16, 16]}
          backgroundComponent={null}
          enableOverDrag={false}
          // Removes the padding below the sheet that over-dragging would reveal.
          overDragResistanceFactor={0}
          enablePanDownToClose
          handleComponent={null}
          onClose={onClose}
          style={styles.surface}
        >
          <BottomSheetView>
            <View
              onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
              style={{ height: height && height + bottom, maxHeight, paddingBottom: bottom + 12 }}
            >
              <Pressable
                ref={title === undefined ? handleRef : undefined}
                role="button"
                aria-label={t('common.closeSheet')}
                hitSlop={10}
                onPress={onClose}
                style={styles.handleTarget}
              >
                <View style={styles.handle} />
              </Pressable>
              <ScrollView
                ref={scrollViewRef}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {title !== undefined && (
                  <OverlayTitle numberOfLines={2} style={styles.title}>
                    {title}
                  </OverlayTitle>
                )}
                {children}
              </ScrollView>
              {footer !== undefined && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, pointerEvents: 'box-none' },
  surface: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.sheet,
  },
  handleTarget: { alignSelf: 'center', paddingHorizontal: 24, paddingTop: 8, paddingBottom: 12 },
  handle: { width: 36, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
  title: { marginBottom: 8 },
  footer: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
}));
