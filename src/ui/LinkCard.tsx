import type { ReactNode } from "react";
import { AppPressable } from "./AppPressable";
import { Card } from "./Card";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import { RowContent } from "./ListRow";
import { useTone } from "./theme/ThemeContext";
import type { ToneName } from "./theme/themes";
import { Tile } from "./Tile";

interface LinkCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: ToneName;
  onPress: () => void;
}

export function LinkCard({ title, subtitle, icon, tone, onPress }: LinkCardProps): ReactNode {
  const { foreground } = useTone(tone);
  return (
    <AppPressable label={`${title}, ${subtitle}`} onPress={onPress}>
      <Card tone={tone}>
        <RowContent
          title={title}
          subtitle={subtitle}
          color={foreground}
          leading={<Tile icon={icon} tone={tone} fill={tone === "primary" ? "solid" : "surface"} />}
          trailing={<Icon name="chevron-right" color={foreground} />}
        />
      </Card>
    </AppPressable>
  );
}
