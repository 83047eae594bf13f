import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Column } from "@/ui/Flex";
import { layoutStyles } from "./layoutStyles";
import { ScreenFrame } from "./ScreenFrame";

export interface ScreenLayoutProps {
  canGoBack?: boolean;
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      // This view also receives the touches of a sheet that it contains.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.column, layoutStyles.content, layoutStyles.spaced]}
    >
      {children}
    </ScrollView>
  );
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
