import { act, fireEvent, screen } from "expo-router/testing-library";
import { MOTION } from "@/ui/theme/tokens";

/** Settles pending promises, then timers; by default for the duration of one animation. */
export async function advanceTime(durationMs: number = MOTION.durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await advanceTime(0);
}

export async function selectOption(fieldLabel: string, option: string | RegExp) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  await pressControl(option, "radio");
}

export async function selectSubjects(buttonLabel: string, subjectLabels: string[]) {
  await pressControl(buttonLabel);
  for (const label of subjectLabels) await pressControl(label, "checkbox");
  await pressControl("Done");
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  fireEvent(
    screen.getByLabelText(`${fieldLabel} calendar`),
    "valueChange",
    {},
    new Date(`${date}T00:00:00`),
  );
  await pressControl("Use this date");
}
