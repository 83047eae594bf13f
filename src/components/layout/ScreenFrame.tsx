import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Flex";
import { useTheme } from "@/ui/theme/ThemeContext";
import { navigateBack } from "../navigation";
import { layoutStyles } from "./layoutStyles";

/** Fills the window, and keeps `children` clear of the system bars and display cut-outs. */
export function SafeArea({
  hasBottomInset = true,
  children,
}: {
  hasBottomInset?: boolean;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasBottomInset ? bottom : 0,
  };
  return (
    <View style={[{ flex: 1, backgroundColor: colors.background }, insetStyle]}>{children}</View>
  );
}

/** The safe area and Back button of a stack screen. */
export function ScreenFrame({
  canGoBack = true,
  children,
}: {
  canGoBack?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <SafeArea>
      <Row style={[layoutStyles.column, layoutStyles.bar]}>
        {canGoBack && (
          <Button label="Back" icon="chevron-left" variant="link" onPress={navigateBack} />
        )}
      </Row>
      {children}
    </SafeArea>
  );
}
