import { render, waitFor } from "@testing-library/react-native";
import Pdf from "react-native-pdf";
import PdfViewer from "./PdfViewer";
import { writeTemporaryFile } from "./temporaryFiles";

jest.mock("react-native-pdf", () => jest.fn(() => null));
jest.mock("./temporaryFiles", () => ({ writeTemporaryFile: jest.fn() }));

test("base64 content is shown from a temporary file", async () => {
    writeTemporaryFile.mockResolvedValue("file:///cache/preview.pdf");

    render(<PdfViewer content="JVBERg==" />);

    await waitFor(() =>
        expect(Pdf.mock.lastCall[0].source).toEqual({
            uri: "file:///cache/preview.pdf",
        }),
    );
    expect(writeTemporaryFile).toHaveBeenCalledWith({
        name: "preview.pdf",
        content: "JVBERg==",
        encoding: "base64",
    });
});

test("a failed write goes to onError", async () => {
    const error = new Error("ENOSPC");
    const onError = jest.fn();
    writeTemporaryFile.mockRejectedValue(error);

    render(<PdfViewer content="JVBERg==" onError={onError} />);

    await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
