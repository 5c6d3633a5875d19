import Printer from "lucide-react-native/icons/printer";
import { StyleSheet, View } from "react-native";

import Button from "../../Components/Button";
import { spacing } from "../../Config/tokens";
import { describeLabelStatus } from "../../Domain/labels";
import ShipmentRow from "./ShipmentRow";
import { useNextStepAction } from "./useNextStepAction";

const ShipmentCard = ({ shipment, onOpenLabel }) => {
    const nextStepAction = useNextStepAction(shipment);

    return (
        <View style={styles.card}>
            <ShipmentRow
                shipment={shipment}
                status={describeLabelStatus(shipment)}
            />
            <View style={styles.buttons}>
                <Button
                    isCompact
                    variant={
                        shipment.shipState === "packed" ? "primary" : "tonal"
                    }
                    style={styles.mainButton}
                    {...nextStepAction}
                />
                {shipment.isSharedWithPackers && (
                    <Button
                        isCompact
                        variant="tonal"
                        icon={Printer}
                        label="Label"
                        aria-label="Open label"
                        onPress={onOpenLabel}
                    />
                )}
            </View>
        </View>
    );
};

export default ShipmentCard;

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingTop: spacing.xs },
    buttons: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.sm,
        paddingHorizontal: spacing.row,
        paddingBottom: spacing.row,
    },
    mainButton: { flexGrow: 1 },
});
