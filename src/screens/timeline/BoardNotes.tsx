import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ruleSet } from "@/data/ruleSet";
import { getBoardNotes } from "@/engine/timeline/buildTimeline";
import type { Profile } from "@/model/plan";
import { formatCount } from "@/model/text";
import { Column } from "@/ui/Flex";
import { ListRow, RowContent } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { useTone } from "@/ui/theme/ThemeContext";
import { ICON_SIZE, SPACING } from "@/ui/theme/tokens";

export function BoardNotes({ profile }: { profile: Profile }): ReactNode {
  const { foreground } = useTone("yellow");
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstNote, ...otherNotes] = getBoardNotes(profile, ruleSet);
  if (!firstNote) return null;

  return (
    <Notice tone="yellow" icon="calendar-clock" title={firstNote.title} message={firstNote.body}>
      <Column gap="sm" style={[styles.details, !isExpanded && styles.collapsed]}>
        {isExpanded &&
          otherNotes.map(({ title, body }) => (
            <RowContent key={title} title={title} subtitle={body} color={foreground} />
          ))}
        <ListRow
          title={isExpanded ? "Show fewer" : formatCount(otherNotes.length, "more timing point")}
          color={foreground}
          aria-expanded={isExpanded}
          trailingIcon={isExpanded ? "chevron-up" : "chevron-down"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Column>
    </Notice>
  );
}

const styles = StyleSheet.create({
  details: { marginLeft: ICON_SIZE.lg + SPACING.md, marginBottom: -SPACING.md },
  collapsed: { marginTop: -SPACING.md },
});
