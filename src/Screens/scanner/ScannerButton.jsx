import ScanLine from "lucide-react-native/icons/scan-line";
import IconButton from "../../Components/IconButton";
import { openRoute } from "../../Routes/navigation";

const ScannerButton = () => (
    <IconButton
        icon={ScanLine}
        label="Scan a barcode"
        onPress={() => openRoute("Scanner")}
    />
);

export default ScannerButton;
