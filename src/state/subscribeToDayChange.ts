import { AppState } from "react-native";
import { getMillisecondsUntilMidnight } from "@/model/dates";

/** Calls `listener` at each local midnight and on each return to the foreground. */
export function subscribeToDayChange(getCurrentTime: () => Date, listener: () => void): () => void {
  let timer = scheduleMidnight();

  function scheduleMidnight(): ReturnType<typeof setTimeout> {
    return setTimeout(notifyListener, getMillisecondsUntilMidnight(getCurrentTime()));
  }

  function notifyListener(): void {
    clearTimeout(timer);
    timer = scheduleMidnight();
    listener();
  }

  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active") notifyListener();
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
