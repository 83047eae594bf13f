import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Flex";
import { navigateBack } from "../navigation";
import { layoutStyles } from "./layoutStyles";
import { SafeArea } from "./SafeArea";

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
