import { StyleSheet, View } from "react-native";
import DetailRow from "../../Components/DetailRow";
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
                    <Divider style={styles.divider} />
                    {items.map(item => (
                        <DetailRow
                            key={item.id}
                            label={formatProductName(item)}
                        >
                            × {formatNumber(item.quantity)}
                        </DetailRow>
                    ))}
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
    items: { paddingHorizontal: spacing.row, paddingBottom: spacing.sm },
    divider: { marginBottom: spacing.sm },
});
