import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Subject } from "@/model/subjects";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import { useTone } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING } from "@/ui/theme/tokens";
import { getSubjectVisual } from "../visuals";

interface RemovableSubjectProps {
  subject: Subject;
  isAsOnly?: boolean;
  onRemove: (subject: Subject) => void;
}

export function RemovableSubject({
  subject,
  isAsOnly,
  onRemove,
}: RemovableSubjectProps): ReactNode {
  const { label, tone } = getSubjectVisual(subject);
  const { background, foreground } = useTone(tone);
  const text = isAsOnly ? `${label} (AS)` : label;
  return (
    <AppPressable
      label={`Remove ${text}`}
      onPress={() => onRemove(subject)}
      style={[styles.chip, { backgroundColor: background }]}
    >
      <Row>
        <AppText variant="bodyStrong" color={foreground}>
          {text}
        </AppText>
        <Icon name="x" color={foreground} />
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%", paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
});
