import { use, useRef } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScrollContext } from "./ScrollContext";

/** When `isActive`, scrolls the form to `children` after their first layout. */
export function ScrollTarget({
  isActive,
  children,
}: {
  isActive: boolean;
  children: ReactNode;
}): ReactNode {
  const scrollToView = use(ScrollContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  function handleLayout(): void {
    if (isActive && !hasScrolledRef.current) scrollToView?.(viewRef.current);
    hasScrolledRef.current = true;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
