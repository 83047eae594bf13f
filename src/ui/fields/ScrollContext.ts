import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls the enclosing form so that `view` is at its top. Undefined outside a form. */
export const ScrollContext = createContext<((view: View | null) => void) | undefined>(undefined);
