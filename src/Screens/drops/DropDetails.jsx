import Share from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import { spacing } from "../../Config/tokens";
import { groupByAccount, groupByPlace } from "../../Domain/drops";
import { formatProductName } from "../../Domain/products";
import { joinDetails } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import DropBreakdown from "./DropBreakdown";
import DropCounts from "./DropCounts";
import { useDrop } from "./useDrop";

const DropDetails = ({ dropId }) => {
    const { data: drop, isError, refetch } = useDrop(dropId);
    if (!drop) {
        return (
            isError && (
                <View style={styles.details}>
                    <Banner
                        tone="danger"
                        title="We couldn’t load this drop"
                        action={{ label: "Try again", onPress: refetch }}
                    />
                </View>
            )
        );
    }

    const openOrders = ({ label, orders }) =>
        openRoute("OrderList", {
            title: joinDetails(formatProductName(drop), label),
            orderIds: orders.map(order => order.id),
        });

    const accounts = groupByAccount(drop.orders).map(group => ({
        ...group,
        label: group.key || "Unknown account",
    }));
    const places = groupByPlace(drop.orders).map(group => ({
        ...group,
        label: group.orders[0].placeLabel ?? "Other addresses",
    }));

    return (
        <View style={styles.details}>
            <DropCounts drop={drop} onOpenOrders={openOrders} />
            <DropBreakdown
                title="By account"
                groups={accounts}
                onOpenOrders={openOrders}
            />
            <DropBreakdown
                title="By place"
                groups={places}
                onOpenOrders={openOrders}
            />
            <Button
                isCompact
                variant="tonal"
                icon={Share}
                label="Share success card"
                onPress={() => openRoute("DropCard", { dropId })}
            />
        </View>
    );
};

export default DropDetails;

const styles = StyleSheet.create({
    details: {
        gap: spacing.md,
        paddingHorizontal: spacing.row,
        paddingBottom: spacing.row,
    },
});
