import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Package from "lucide-react-native/icons/package";
import Truck from "lucide-react-native/icons/truck";
import { StyleSheet } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import OptionSheet from "../../Components/sheets/OptionSheet";
import { useSheet } from "../../Components/sheets/useSheet";
import StatusStepper from "../../Components/StatusStepper";
import Touchable from "../../Components/Touchable";
import { spacing } from "../../Config/tokens";
import { useLocalMutation } from "../../Database/hooks";
import { setShipState } from "../../Database/sales";
import { SHIP_STEPS } from "../../Domain/shipStates";
import SoldItemRow from "./SoldItemRow";

const ICONS = { to_pack: ClipboardList, packed: Package, shipped: Truck };

const STEPS = Object.entries(SHIP_STEPS).map(([value, { label }]) => ({
    value,
    label,
    icon: ICONS[value],
}));

const ShippingSteps = ({ sale }) => {
    const stateSheet = useSheet();
    const stateChange = useLocalMutation(setShipState);
    const currentIndex = STEPS.findIndex(
        ({ value }) => value === sale.shipState,
    );
    const nextStep = STEPS[currentIndex + 1];

    const changeState = shipState =>
        stateChange.mutate({ id: sale.id, shipState });

    return (
        <>
            <Divider />
            <Touchable
                aria-label={`Shipping status: ${STEPS[currentIndex].label}`}
                onPress={stateSheet.open}
            >
                <StatusStepper steps={STEPS} currentIndex={currentIndex} />
            </Touchable>
            {nextStep && (
                <Button
                    isCompact
                    variant="tonal"
                    label={`Mark ${nextStep.label.toLowerCase()}`}
                    onPress={() => changeState(nextStep.value)}
                    style={styles.button}
                />
            )}
            <OptionSheet
                {...stateSheet.props}
                title="Shipping status"
                options={STEPS}
                value={sale.shipState}
                onChange={changeState}
            />
        </>
    );
};

/** The sold item and how far it is toward the buyer. */
const SaleProgressCard = ({ sale }) => {
    const navigation = useNavigation();
    return (
        <Card>
            <SoldItemRow
                isMultiline
                sale={sale}
                onPress={() =>
                    navigation.navigate("ProductDetail", {
                        inventoryItemId: sale.inventoryItemId,
                    })
                }
            />
            {sale.shipState in SHIP_STEPS && <ShippingSteps sale={sale} />}
        </Card>
    );
};

export default SaleProgressCard;

const styles = StyleSheet.create({
    button: { marginHorizontal: spacing.row, marginBottom: spacing.row },
});
