import { TextInput, View } from "react-native";
import { createFakeBilling } from "../dev/standIns/billing";
import { createTestCamera } from "./camera";
import { createConnectionOpener } from "./database";
import { createHttpAdapter } from "./http";
import { createTestPush } from "./push";
import { createMemoryStorage } from "./storage";

/** Choose a value with fireEvent.changeText on the label "Selected date" or "Selected time". */
const DatePicker = ({ mode, onSelect, onClose }) => (
    <TextInput
        aria-label={`Selected ${mode}`}
        onChangeText={value => {
            onClose();
            onSelect(value);
        }}
    />
);

const PdfViewer = props => <View testID="pdf" {...props} />;

export function createTestServices(handlers) {
    return {
        apiUrl: "https://api.example.com",
        billing: createFakeBilling({ storage: createMemoryStorage() }),
        camera: createTestCamera(),
        clipboard: {
            readText: jest.fn(async () => ""),
            writeText: jest.fn(async () => {}),
        },
        DatePicker,
        deleteTemporaryFiles: jest.fn(async () => {}),
        documentPicker: {
            pickPdf: jest.fn(async () => ({
                name: "ebay-label.pdf",
                size: 48_000,
                formPart: "%PDF",
            })),
        },
        fileSharing: { shareFiles: jest.fn(async () => {}) },
        haptics: { signalSuccess: jest.fn() },
        network: {
            httpAdapter: createHttpAdapter(handlers),
            openSocket: () => ({ close() {} }),
            subscribe: () => () => {},
        },
        openConnection: createConnectionOpener(),
        PdfViewer,
        preferenceStorage: createMemoryStorage(),
        push: createTestPush(),
        secureStorage: createMemoryStorage(),
        systemBrowser: {
            openConsentPage: jest.fn(
                async () => "flipcrate://oauth?returnCode=return-1",
            ),
        },
        viewCapture: { capturePng: jest.fn(async () => "cG5n") },
    };
}
