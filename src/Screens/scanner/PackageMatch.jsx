import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Divider from "../../Components/Divider";
import ListRow from "../../Components/ListRow";
import FreeText from "../../Components/privacy/FreeText";
import { spacing } from "../../Config/tokens";
import {
    findPackageByNumber,
    getPackageWithContents,
} from "../../Database/packages";
import { listTrackingCandidates } from "../../Domain/barcodes";
import { formatOrderName } from "../../Domain/orders";
import {
    describePackageStatus,
    formatPackageSubtitle,
    getPackageTitle,
} from "../../Domain/packages";
import { ALL_ROLES } from "../../Domain/roles";
import { formatNumber } from "../../Domain/text";
import { formatProductName } from "../../Domain/products";
import { openRoute } from "../../Routes/navigation";
import PackageIcon from "../packages/PackageIcon";
import MatchCard from "./MatchCard";

const MAX_LISTED_ITEM_COUNT = 3;

const PackageMatch = ({ record: parcel, onOpen, onScanNext }) => {
    const items = parcel.orders.flatMap(order => order.items);
    return (
        <MatchCard
            title="Package found"
            status={describePackageStatus(parcel)}
            action={onOpen && { label: "Open package", onPress: onOpen }}
            onScanNext={onScanNext}
        >
            <ListRow
                leading={<PackageIcon parcel={parcel} />}
                title={
                    parcel.orders.map(formatOrderName).join(", ") ||
                    getPackageTitle(parcel)
                }
                subtitle={<FreeText text={formatPackageSubtitle(parcel)} />}
            />
            {items.length > 0 && (
                <View style={styles.items}>
                    <Divider />
                    {items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => (
                        <View key={item.id} style={styles.item}>
                            <AppText
                                color="textSecondary"
                                numberOfLines={1}
                                style={styles.itemName}
                            >
                                {formatProductName(item)}
                            </AppText>
                            <AppText weight="semiBold">
                                × {formatNumber(item.quantity)}
                            </AppText>
                        </View>
                    ))}
                    {items.length > MAX_LISTED_ITEM_COUNT && (
                        <AppText color="textSecondary">
                            and {items.length - MAX_LISTED_ITEM_COUNT} more
                        </AppText>
                    )}
                </View>
            )}
        </MatchCard>
    );
};

export const packageMatchKind = {
    roles: ALL_ROLES,
    async findRecord(database, code) {
        const parcel = await findPackageByNumber(
            database,
            listTrackingCandidates(code),
        );
        return parcel && getPackageWithContents(database, parcel.id);
    },
    openRecord: ({ id }) => openRoute("PackageDetail", { packageId: id }),
    Card: PackageMatch,
};

const styles = StyleSheet.create({
    items: {
        gap: spacing.sm,
        paddingHorizontal: spacing.row,
        paddingBottom: spacing.md,
    },
    item: { flexDirection: "row", gap: spacing.sm },
    itemName: { flex: 1 },
});
