import { createContext, use, useState } from "react";
import type { ReactNode } from "react";
import { createStore, useStore } from "zustand";
import type { StoreApi } from "zustand";

export interface Toast {
  message: string;
  onUndo?: () => void;
}

interface OverlayState {
  toast: Toast | undefined;
  openSheetCount: number;
  showToast: (message: string, onUndo?: () => void) => void;
  hideToast: () => void;
  /** Counts a sheet as open until the returned function is called. */
  registerSheet: () => () => void;
}

const OverlayContext = createContext<StoreApi<OverlayState> | undefined>(undefined);

function createOverlayStore(): StoreApi<OverlayState> {
  return createStore((setState) => ({
    toast: undefined,
    openSheetCount: 0,
    showToast: (message, onUndo) => setState({ toast: { message, onUndo } }),
    hideToast: () => setState({ toast: undefined }),
    registerSheet() {
      setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
      return () => setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
    },
  }));
}

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlay<Selection>(selector: (state: OverlayState) => Selection): Selection {
  const store = use(OverlayContext);
  if (!store) throw new Error("useOverlay requires an OverlayProvider ancestor");
  return useStore(store, selector);
}

export function useShowToast(): OverlayState["showToast"] {
  return useOverlay((state) => state.showToast);
}
