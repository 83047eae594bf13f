import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "@/ui/EmptyState";
import type { EmptyStateProps } from "@/ui/EmptyState";
import { layoutStyles } from "./layoutStyles";
import { ScreenFrame } from "./ScreenFrame";

/** A whole screen that holds one message and one action. */
export function MessageScreen({
  canGoBack,
  ...emptyStateProps
}: EmptyStateProps & { canGoBack?: boolean }): ReactNode {
  return (
    <ScreenFrame canGoBack={canGoBack}>
      <ScrollView
        contentContainerStyle={[layoutStyles.column, layoutStyles.content, styles.centered]}
      >
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: "center" } });
