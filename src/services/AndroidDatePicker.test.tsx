import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { AndroidDatePicker } from "./AndroidDatePicker";

const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
const props = {
  isOpen: true,
  title: "Due",
  value: "2027-01-09",
  onSelect: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test("opens the dialog once across re-renders", () => {
  const { rerender } = render(<AndroidDatePicker {...props} />);

  rerender(<AndroidDatePicker {...props} onClose={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test("reports the selection as a local calendar date", () => {
  render(<AndroidDatePicker {...props} />);

  openDialog.mock.calls[0][0].onValueChange({}, new Date("2027-02-03T23:30:00"));

  expect(props.onSelect).toHaveBeenCalledWith("2027-02-03");
});
