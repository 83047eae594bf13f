import { createContext, use } from "react";
import { deviceServices } from "./deviceServices";
import type { Services } from "./Services";

export const ServicesContext = createContext<Services>(deviceServices);

export function useServices(): Services {
  return use(ServicesContext);
}
