import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import IconTile from "../../Components/IconTile";
import OptionCard from "../../Components/OptionCard";
import EmailAddress from "../../Components/privacy/EmailAddress";
import ConfirmSheet from "../../Components/sheets/ConfirmSheet";
import { spacing } from "../../Config/tokens";
import { formatCount } from "../../Domain/text";

/** Open while mounted, so that each opening starts at keeping the orders. */
const RemoveInboxSheet = ({ inbox, onConfirm, onClose }) => {
    const [deleteOrders, setDeleteOrders] = useState(false);
    const hasOrders = inbox.orderCount > 0;
    return (
        <ConfirmSheet
            isOpen
            title="Remove this inbox?"
            message={
                <>
                    We’ll stop reading <EmailAddress address={inbox.address} />.
                    {hasOrders &&
                        ` What should happen to its ${formatCount(inbox.orderCount, "order")}?`}
                </>
            }
            confirmLabel="Remove inbox"
            onConfirm={() => onConfirm(deleteOrders)}
            onClose={onClose}
        >
            {hasOrders && (
                <View role="radiogroup" style={styles.options}>
                    <OptionCard
                        leading={<IconTile icon={Archive} />}
                        title="Keep the orders"
                        subtitle="They stay in your lists and exports"
                        isSelected={!deleteOrders}
                        onPress={() => setDeleteOrders(false)}
                    />
                    <OptionCard
                        leading={<IconTile icon={Trash} tone="danger" />}
                        title="Delete the orders"
                        subtitle="This can’t be undone. Your sales stay"
                        isSelected={deleteOrders}
                        onPress={() => setDeleteOrders(true)}
                    />
                </View>
            )}
        </ConfirmSheet>
    );
};

export default RemoveInboxSheet;

const styles = StyleSheet.create({
    options: { gap: spacing.sm, marginBottom: spacing.xs },
});
