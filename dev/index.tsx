import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { deviceServices } from "@/services/deviceServices";
import type { Services } from "@/services/Services";
import { ServicesContext } from "@/services/ServicesContext";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { getScenarioServices } from "./scenarios";

const isBrowser = Platform.OS === "web";
const scenarioName = isBrowser
  ? new URLSearchParams(location.search).get("scenario")
  : process.env.EXPO_PUBLIC_SCENARIO;

const services: Services = {
  ...deviceServices,
  ...(isBrowser ? { DatePicker: BrowserDatePicker } : {}),
  ...(scenarioName ? getScenarioServices(scenarioName) : {}),
};

const routeContext = require.context("../src/app");

function DevApp(): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}

registerRootComponent(DevApp);
