import Barcode from "lucide-react-native/icons/barcode";
import Search from "lucide-react-native/icons/search";
import { View } from "react-native";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import TextButton from "../../Components/TextButton";
import { useRole } from "../../Config/team";
import { extractTrackingNumber, isProductCode } from "../../Domain/barcodes";
import { formatTrackingNumber } from "../../Domain/carriers";
import { openRoute } from "../../Routes/navigation";
import MatchCard from "./MatchCard";

const TITLE = "No match yet";

function getSuggestion(code, role) {
    const addPackage = {
        label: "Add package with this number",
        onPress: () => openRoute("PackageForm", { code }),
    };
    if (role === "packer") {
        return {
            message: "Check the number, or ask your team’s owner to add it.",
        };
    }
    if (!isProductCode(code)) {
        return {
            message: "Add it and we’ll start tracking.",
            action: addPackage,
        };
    }
    return {
        message: "This looks like a product’s barcode.",
        action: {
            label: "Attach to an item",
            onPress: () => openRoute("AttachBarcode", { barcode: code }),
        },
        // One FedEx number in ten is also a valid UPC.
        secondAction: addPackage,
    };
}

/** Compact under the camera, which sets `onScanNext`, and illustrated under manual entry. */
const NoMatch = ({ code, onScanNext }) => {
    const { message, action, secondAction } = getSuggestion(code, useRole());
    return (
        <View aria-live="polite">
            {onScanNext ? (
                <MatchCard
                    title={TITLE}
                    action={action}
                    onScanNext={onScanNext}
                >
                    <ListRow
                        isMultiline
                        leading={<IconTile icon={Barcode} tone="neutral" />}
                        title={formatTrackingNumber(
                            extractTrackingNumber(code),
                        )}
                        subtitle={message}
                    />
                </MatchCard>
            ) : (
                <>
                    <EmptyState icon={Search} title={TITLE} message={message} />
                    {action && <Button {...action} />}
                </>
            )}
            {secondAction && <TextButton {...secondAction} />}
        </View>
    );
};

export default NoMatch;
