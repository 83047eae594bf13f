import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";
import { createKeyValueRepository } from "@/storage/createKeyValueRepository";
import { AndroidDatePicker } from "./AndroidDatePicker";
import { IosDatePicker } from "./IosDatePicker";
import type { Services } from "./Services";

function logWarning(message: string, cause?: unknown): void {
  // oxlint-disable-next-line no-console -- This is the app's only log output.
  if (__DEV__) console.warn(message, cause);
}

async function copyToClipboard(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error(`setStringAsync refused text of length ${text.length}`);
}

function playCompletionHaptic(): Promise<void> {
  // impactAsync needs the VIBRATE permission on Android, which the app does not request.
  return Platform.OS === "android"
    ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
    : impactAsync(ImpactFeedbackStyle.Light);
}

export const deviceServices: Services = {
  repository: createKeyValueRepository({ store: AsyncStorage, generateId: randomUUID, logWarning }),
  getCurrentTime: () => new Date(),
  generateId: randomUUID,
  copyToClipboard,
  playCompletionHaptic,
  logWarning,
  DatePicker: Platform.OS === "android" ? AndroidDatePicker : IosDatePicker,
};
