import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { useTone } from "./theme/ThemeContext";
import type { ToneName } from "./theme/themes";

interface NoticeProps {
  tone: ToneName;
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactNode {
  const { foreground } = useTone(tone);
  return (
    <Card tone={tone}>
      <Row gap="md" align="flex-start">
        <Icon name={icon} color={foreground} size="lg" />
        <Column isFlexible>
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
