import type { ReactNode } from "react";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Column, Row } from "@/ui/Flex";

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  /** Shows an Add button whose accessible name is `label`. */
  addAction?: { label: string; onPress: () => void };
}

export function ScreenTitle({ title, subtitle, addAction }: ScreenTitleProps): ReactNode {
  return (
    <Row gap="md">
      <Column isFlexible>
        <AppText variant="title">{title}</AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </Column>
      {addAction && (
        <Button
          label="Add"
          aria-label={addAction.label}
          icon="plus"
          variant="tonal"
          onPress={addAction.onPress}
        />
      )}
    </Row>
  );
}
