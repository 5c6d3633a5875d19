import { render } from "@testing-library/react-native";
import { Camera, useCameraDevice } from "react-native-vision-camera";
import { camera } from "./camera";

jest.mock("react-native-vision-camera", () => ({
    Camera: Object.assign(
        jest.fn(() => null),
        {
            getAvailableCameraDevices: jest.fn(),
            getCameraPermissionStatus: jest.fn(),
            requestCameraPermission: jest.fn(),
        },
    ),
    useCameraDevice: jest.fn(),
    useCodeScanner: options => options,
}));

function setUpPhone({ position = "back", answer = "granted" }) {
    Camera.getAvailableCameraDevices.mockReturnValue([{ position }]);
    Camera.getCameraPermissionStatus.mockReturnValue("not-determined");
    Camera.requestCameraPermission.mockImplementation(async () => {
        Camera.getCameraPermissionStatus.mockReturnValue(answer);
        return answer;
    });
}

function renderPreview(device, props) {
    useCameraDevice.mockReturnValue(device);
    render(<camera.Preview isActive {...props} />);
    return Camera.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test.each(["granted", "denied"])(
    "requestAccess resolves to the answer %s",
    async answer => {
        setUpPhone({ answer });

        expect(await camera.requestAccess()).toBe(answer);
    },
);

test("a device without a back camera shows no prompt", async () => {
    setUpPhone({ position: "front" });

    expect(await camera.requestAccess()).toBe("unavailable");
    expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
});

test("Preview reports the codes that were decoded", () => {
    const onRead = jest.fn();
    const { codeScanner } = renderPreview({}, { onRead });

    codeScanner.onCodeScanned([
        { type: "ean-13", value: "0036000291452" },
        { type: "unknown" },
    ]);

    expect(onRead).toHaveBeenCalledWith(["0036000291452"]);
});

test.each([
    [true, "on"],
    [false, "off"],
])("with hasTorch=%s the torch is %s", (hasTorch, expected) => {
    expect(renderPreview({ hasTorch }, { isTorchOn: true }).torch).toBe(
        expected,
    );
});
