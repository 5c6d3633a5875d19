import Printer from "lucide-react-native/icons/printer";

import Button from "../../Components/Button";
import { showError } from "../../Components/toasts";
import { useServices } from "../../Config/services";
import { useLabelPdfQuery } from "./useLabelPdfQuery";

/** Opens the share sheet, which offers printing, with the label's PDF. */
const PrintButton = ({ labelId }) => {
    const { fileSharing } = useServices();
    const content = useLabelPdfQuery(labelId).data;

    const sharePdf = () =>
        fileSharing
            .shareFiles({
                mimeType: "application/pdf",
                files: [
                    {
                        name: `label-${labelId.slice(0, 8)}.pdf`,
                        content,
                        encoding: "base64",
                    },
                ],
            })
            .catch(showError);

    return (
        <Button
            label="Print or share"
            icon={Printer}
            isDisabled={!content}
            onPress={sharePdf}
        />
    );
};

export default PrintButton;
