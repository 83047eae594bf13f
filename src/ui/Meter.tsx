import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Row } from "./Flex";
import { MOTION, SPACING } from "./theme/tokens";

export interface MeterSegment {
  /** The segment's width, relative to the other segments. */
  weight: number;
  color: string;
}

const TIMING = { duration: MOTION.durationMs };

function Segment({ weight, color }: MeterSegment): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    flexGrow: withTiming(weight, TIMING),
    backgroundColor: withTiming(color, TIMING),
  }));
  return <Animated.View style={[styles.segment, animatedStyle]} />;
}

export function Meter({ label, segments }: { label: string; segments: MeterSegment[] }): ReactNode {
  return (
    <Row accessible role="img" aria-label={label} gap="xs" style={styles.meter}>
      {segments.map((segment, index) => (
        <Segment key={index} {...segment} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1 },
  segment: { height: 10, borderRadius: SPACING.xs },
});
