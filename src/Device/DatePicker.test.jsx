import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DatePicker from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
    DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));

const buildPicker = (onSelect = jest.fn()) => (
    <DatePicker
        mode="date"
        value="2026-11-19"
        onSelect={onSelect}
        onClose={jest.fn()}
    />
);

beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    DateTimePickerAndroid.open.mockClear();
});

test("a render does not reset Android's open dialog", () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("the dialog's date is selected as a local day", () => {
    const onSelect = jest.fn();
    render(buildPicker(onSelect));

    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, new Date(2026, 11, 31, 23, 30));

    expect(onSelect).toHaveBeenCalledWith("2026-12-31");
});
