import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  Alert,
  AppState,
  DeviceEventEmitter,
  Platform,
  RefreshControl,
} from "react-native";

type Element = ReturnType<typeof screen.getByText>;

/** Also flushes the database work that the handler starts. */
export async function sendEvent(
  element: Element,
  eventName: string,
  ...data: unknown[]
) {
  await act(async () => void fireEvent(element, eventName, ...data));
}

export async function pressControl(role: string, name: string | RegExp) {
  await sendEvent(
    await screen.findByRole(role, { name, disabled: false }),
    "press",
  );
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function openTab(title: string) {
  // The tab bar gives its items the button role on iOS.
  await pressControl(Platform.OS === "ios" ? "button" : "tab", title);
}

export async function setSwitch(name: string, isOn: boolean) {
  await sendEvent(await screen.findByLabelText(name), "valueChange", isOn);
}

export async function enterSearchText(text: string) {
  await sendEvent(
    await screen.findByLabelText("Search shows"),
    "changeText",
    text,
  );
}

export function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

/** Resolves when the refresh has ended. */
export async function pullToRefresh() {
  await act(() => getRefreshControl().props.onRefresh());
}

export async function returnToForeground() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => {
    for (const [eventName, listener] of subscriptions)
      if (eventName === "change") listener("active");
  });
}

const showAlert = jest
  .spyOn(Alert, "alert")
  .mockImplementation(() => undefined);

export async function findConfirmation() {
  await waitFor(() => expect(showAlert).toHaveBeenCalledTimes(1));
  const [title, message, buttons = []] = showAlert.mock.calls[0];
  return { title, message, buttons };
}

export async function answerConfirmation(buttonText: string) {
  const { buttons } = await findConfirmation();
  showAlert.mockClear();
  await act(async () =>
    buttons.find(({ text }) => text === buttonText)!.onPress!(),
  );
}

export function listTimePickers() {
  return screen.UNSAFE_root.findAll(
    ({ type }: Element) => String(type) === "RNDatePicker",
  );
}

/** Sends the event that each platform's native picker sends when its wheel stops. */
export async function spinTimePicker(time: string) {
  const [picker] = listTimePickers();
  const date = `2000-01-01T${time}:00.000Z`;
  if (Platform.OS === "ios")
    await sendEvent(picker, "change", {
      nativeEvent: { timestamp: Date.parse(date) },
    });
  else
    await act(async () =>
      DeviceEventEmitter.emit("dateChange", { id: picker.props.id, date }),
    );
}
