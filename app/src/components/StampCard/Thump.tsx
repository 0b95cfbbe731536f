import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, type ViewProps } from 'react-native';

const LIFTED = 2.4;

/** Lands like a rubber stamp as it appears, if it is new and the device allows motion. */
export function Thump({ isNew, style, ...rest }: ViewProps & { isNew: boolean }): ReactElement {
  const [scale] = useState(() => new Animated.Value(isNew ? LIFTED : 1));
  useEffect(() => {
    if (!isNew) return;
    const useNativeDriver = Platform.OS !== 'web';
    const landing = Animated.spring(scale, { toValue: 1, friction: 6, useNativeDriver });
    void AccessibilityInfo.isReduceMotionEnabled().then(isStill =>
      isStill ? scale.setValue(1) : landing.start(),
    );
  }, [isNew, scale]);

  const opacity = scale.interpolate({ inputRange: [1, LIFTED], outputRange: [1, 0] });
  return <Animated.View {...rest} style={[style, { opacity, transform: [{ scale }] }]} />;
}
