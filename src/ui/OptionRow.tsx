import type { ReactNode } from "react";
import { ListRow } from "./ListRow";
import { SelectionMark } from "./SelectionMark";

interface OptionRowProps {
  role: "radio" | "checkbox";
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailingIcon={null}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}
