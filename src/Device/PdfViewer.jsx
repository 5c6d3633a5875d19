import Pdf from "react-native-pdf";

/** Shows the PDF whose base64 form is `content`. */
const PdfViewer = ({ content, onError, style }) => (
    <Pdf
        source={{ uri: `data:application/pdf;base64,${content}` }}
        onError={onError}
        style={style}
    />
);

export default PdfViewer;
