import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { useServices } from "@/services/ServicesContext";
import { createAppStore } from "./createAppStore";
import { AppStoreContext } from "./hooks";
import { subscribeToDayChange } from "./subscribeToDayChange";

export function AppStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const { loadData, refreshToday } = store.getState().actions;
    void loadData();
    return subscribeToDayChange(services.getCurrentTime, refreshToday);
  }, [services, store]);

  return <AppStoreContext value={store}>{children}</AppStoreContext>;
}
