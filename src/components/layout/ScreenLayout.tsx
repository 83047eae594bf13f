import type { ReactNode } from "react";
import { Column } from "@/ui/Flex";
import { layoutStyles } from "./layoutStyles";
import { ScreenFrame } from "./ScreenFrame";
import { ScrollContent } from "./ScrollContent";

export interface ScreenLayoutProps {
  canGoBack?: boolean;
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling stack screen. */
export function ScreenLayout({ canGoBack, footer, children }: ScreenLayoutProps): ReactNode {
  return (
    <ScreenFrame canGoBack={canGoBack}>
      <ScrollContent>{children}</ScrollContent>
      {footer && (
        <Column gap="sm" style={[layoutStyles.column, layoutStyles.footer]}>
          {footer}
        </Column>
      )}
    </ScreenFrame>
  );
}
