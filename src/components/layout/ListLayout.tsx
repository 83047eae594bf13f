import { useScrollToTop } from "expo-router";
import { useRef } from "react";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Column } from "@/ui/Flex";
import { SPACING } from "@/ui/theme/tokens";
import { layoutStyles } from "./layoutStyles";

/** The number of viewport heights that stay mounted. */
const WINDOW_SIZE = 3;

interface ListLayoutProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** Enough items to fill a phone's first screen. */
  initialItemCount: number;
  header: ReactNode;
  footer?: ReactNode;
}

/** The virtualised content of a tab. */
export function ListLayout<Item extends { id: string }>({
  items,
  renderItem,
  initialItemCount,
  header,
  footer,
}: ListLayoutProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      initialNumToRender={initialItemCount}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
      }
      ListFooterComponent={<Column gap="md">{footer}</Column>}
      contentContainerStyle={[layoutStyles.column, layoutStyles.content]}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
