import { useEffect, useEffectEvent, useState } from "react";
import Pdf from "react-native-pdf";
import { writeTemporaryFile } from "./temporaryFiles";

/** Shows the PDF whose base64 form is `content`. */
const PdfViewer = ({ content, onError, style }) => {
    const [uri, setUri] = useState(null);
    const reportError = useEffectEvent(onError);

    // Given a data URI, the library hashes it in JavaScript and leaves its own copy in the cache.
    useEffect(() => {
        writeTemporaryFile({
            name: "preview.pdf",
            content,
            encoding: "base64",
        }).then(setUri, error => reportError(error));
    }, [content]);

    return uri && <Pdf source={{ uri }} onError={onError} style={style} />;
};

export default PdfViewer;
