import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { layoutStyles } from "./layoutStyles";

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
