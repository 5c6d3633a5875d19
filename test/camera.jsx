import { View } from "react-native";

/** Feed it a frame with fireEvent(screen.getByTestId("camera"), "read", texts). */
const Preview = props => <View testID="camera" {...props} />;

export function createTestCamera(access = "granted") {
    return {
        getAccess: () => access,
        requestAccess: async () => access,
        openSettings: jest.fn(async () => {}),
        Preview,
    };
}
