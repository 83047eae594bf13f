import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SUBJECT_LABELS } from "@/model/subjects";
import type { Subject } from "@/model/subjects";
import { AppPressable } from "@/ui/AppPressable";
import { AppText } from "@/ui/AppText";
import { Row } from "@/ui/Flex";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/Icon";
import { useTone } from "@/ui/theme/ThemeContext";
import { RADIUS, SPACING } from "@/ui/theme/tokens";
import { getSubjectVisual } from "../visuals";

interface SubjectChipProps {
  subject: Subject;
  text: string;
  /** The accessible name; defaults to `text`. */
  label?: string;
  trailingIcon: IconName;
  onPress: (subject: Subject) => void;
}

/** A button in the colour of `subject`. */
export function SubjectChip({
  subject,
  text,
  label,
  trailingIcon,
  onPress,
}: SubjectChipProps): ReactNode {
  const { background, foreground } = useTone(getSubjectVisual(subject).tone);
  return (
    <AppPressable
      label={label ?? text}
      onPress={() => onPress(subject)}
      style={[styles.chip, { backgroundColor: background }]}
    >
      <Row>
        <AppText variant="secondaryStrong" color={foreground}>
          {text}
        </AppText>
        <Icon name={trailingIcon} color={foreground} />
      </Row>
    </AppPressable>
  );
}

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
  const text = SUBJECT_LABELS[subject] + (isAsOnly ? " (AS)" : "");
  return (
    <SubjectChip
      subject={subject}
      text={text}
      label={`Remove ${text}`}
      trailingIcon="x"
      onPress={onRemove}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: "100%", paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
});
