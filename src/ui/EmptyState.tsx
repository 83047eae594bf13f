import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { Illustration } from "./illustrations/Illustration";
import type { IllustrationName } from "./illustrations/Illustration";

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <Illustration name={illustration} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" isCentered>
        {message}
      </AppText>
      <Button variant="primary" {...action} />
    </Card>
  );
}
