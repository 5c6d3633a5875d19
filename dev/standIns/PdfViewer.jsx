import { View } from "react-native";

const FRAME_STYLE = { width: "100%", height: "100%", border: 0 };

/** Draws the first page in a frame, because Metro cannot bundle PDF.js. */
const PdfViewer = ({ content, onError, style }) => (
    <View style={style}>
        <iframe
            key={content}
            title="PDF"
            src="/dev/standIns/pdfFrame.html"
            style={FRAME_STYLE}
            onLoad={({ target }) =>
                target.contentWindow.drawFirstPage(content).catch(onError)
            }
        />
    </View>
);

export default PdfViewer;
