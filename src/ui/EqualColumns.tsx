import { Children } from "react";
import type { ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";
import { Row } from "./Flex";

/** Gives `children` equal widths, and wraps them when large text needs more than `minWidth` each. */
export function EqualColumns({
  minWidth,
  children,
}: {
  minWidth: number;
  children: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <Row align="stretch" canWrap>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </Row>
  );
}
