import { render } from "@testing-library/react-native";
import Pdf from "react-native-pdf";

import PdfViewer from "./PdfViewer";

jest.mock("react-native-pdf", () => jest.fn(() => null));

test("base64 content becomes a data URI", () => {
    render(<PdfViewer content="JVBERg==" />);

    expect(Pdf.mock.lastCall[0].source).toEqual({
        uri: "data:application/pdf;base64,JVBERg==",
    });
});
