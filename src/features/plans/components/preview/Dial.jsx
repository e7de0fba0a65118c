import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { amber, ground, ink } from '@/shared/theme';

const SIZE = 156;
const RADIUS = SIZE / 2 - 6;
const BAND_DEG = 15;

function drawArc(degrees) {
  const [across, up] = [Math.sin, Math.cos].map((part) => RADIUS * part((degrees * Math.PI) / 180));
  return `M${SIZE / 2 - across} ${SIZE / 2 - up}a${RADIUS} ${RADIUS} 0 0 1 ${2 * across} 0`;
}

/** The speedometer. `needle` is −1 at the left, 0 upright and 1 at the right; null hides it. */
export function Dial({ needle }) {
  const isCalm = useReducedMotion();
  const [lean] = useState(() => new Animated.Value(needle ?? 0));
  useEffect(() => {
    const swing = Animated.timing(lean, {
      toValue: needle ?? 0,
      duration: isCalm ? 0 : 300,
      useNativeDriver: Platform.OS !== 'web',
    });
    swing.start();
    return swing.stop;
  }, [lean, needle, isCalm]);
  const rotate = lean.interpolate({ inputRange: [-1, 1], outputRange: ['-90deg', '90deg'] });

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={SIZE} height={SIZE / 2 + 8}>
        <Path d={drawArc(90)} stroke={ink.soft} strokeWidth={8} strokeLinecap="round" fill="none" />
        {needle !== null && (
          <Path
            d={drawArc(BAND_DEG)}
            stroke={amber.line}
            strokeWidth={11}
            strokeLinecap="round"
            fill="none"
          />
        )}
      </Svg>
      {needle !== null && (
        <Animated.View testID="needle" style={[styles.arm, { transform: [{ rotate }] }]}>
          <View style={styles.needle} />
        </Animated.View>
      )}
      <View style={styles.hub} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center' },
  arm: { position: 'absolute', top: 16, width: 4, height: SIZE - 32 },
  needle: { height: '50%', borderRadius: 2, backgroundColor: ground.card },
  hub: {
    position: 'absolute',
    top: SIZE / 2 - 6,
    width: 12,
    height: 12,
    borderRadius: 6,
    backgroundColor: ground.card,
  },
});
