import type { ReactNode } from 'react';
import type { Text as NativeText, TextProps } from 'react-native';

import { Text } from './text';
import { useScreenReaderFocus } from './use-screen-reader-focus';

/** The heading of a sheet or dialog, where a screen reader starts. */
export function OverlayTitle(props: TextProps): ReactNode {
  const titleRef = useScreenReaderFocus<NativeText>();
  return <Text ref={titleRef} role="heading" variant="title" {...props} />;
}
