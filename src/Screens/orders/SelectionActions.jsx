import { StyleSheet, View } from "react-native";
import TextButton from "../../Components/TextButton";
import { showError } from "../../Components/toasts";
import { useServices } from "../../Config/services";
import { spacing } from "../../Config/tokens";
import { listOrderIds } from "../../Database/orders";

/** The app bar buttons of a selection. "Select all" includes the pages not loaded yet. */
const SelectionActions = ({ filter, selection }) => {
    const { database } = useServices();
    const selectAllOrders = () =>
        listOrderIds(database, filter).then(selection.selectIds, showError);
    return (
        <View style={styles.row}>
            <TextButton
                label="Select all"
                color="onPrimary"
                onPress={selectAllOrders}
            />
            <TextButton
                label="Done"
                color="onPrimary"
                weight="semiBold"
                onPress={selection.endSelection}
            />
        </View>
    );
};

export default SelectionActions;

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md, marginRight: spacing.sm },
});
