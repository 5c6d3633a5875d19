import { render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import Sheet from "./Sheet";

const getDialogProps = () => screen.UNSAFE_getByProps({ role: "dialog" }).props;

test("Android's back button closes the top sheet after the lower one renders", () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const closeTopSheet = jest.fn();
    const buildSheets = () => (
        <>
            <Sheet isOpen title="Lower" onClose={jest.fn()} />
            <Sheet isOpen title="Top" onClose={closeTopSheet} />
        </>
    );
    render(buildSheets());
    screen.rerender(buildSheets());

    const [, pressBack] = addListener.mock.lastCall;
    pressBack();

    expect(closeTopSheet).toHaveBeenCalledTimes(1);
});

test.each([
    [true, false],
    [false, true],
])(
    "with isOpen=%s, capturing its buttons' touches is %s",
    (isOpen, expected) => {
        render(<Sheet isOpen title="Delete?" onClose={jest.fn()} />);
        const { onStartShouldSetResponderCapture } = getDialogProps();

        screen.rerender(
            <Sheet isOpen={isOpen} title="Delete?" onClose={jest.fn()} />,
        );

        expect(onStartShouldSetResponderCapture()).toBe(expected);
    },
);

test("VoiceOver's escape gesture closes the sheet", () => {
    const onClose = jest.fn();
    render(<Sheet isOpen title="Delete?" onClose={onClose} />);

    getDialogProps().onAccessibilityEscape();

    expect(onClose).toHaveBeenCalledTimes(1);
});
