import { useNavigation } from "@react-navigation/native";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "../../Components/Banner";
import ChipRow from "../../Components/ChipRow";
import CardList from "../../Components/layout/CardList";
import QueryState from "../../Components/layout/QueryState";
import { spacing } from "../../Config/tokens";
import { usePagedQuery } from "../../Database/hooks";
import { listProductEntries } from "../../Database/ledgerEntries";
import { listProductLots } from "../../Database/lots";
import LedgerEntryRow from "../sales/LedgerEntryRow";
import LotRow from "./LotRow";
import LotSheet from "./LotSheet";

/** `children` above a list of the product's purchases, or of its sales and returns. */
const ProductActivity = ({ product, children }) => {
    const navigation = useNavigation();
    const [showsLots, setShowsLots] = useState(true);
    const [selectedLot, setSelectedLot] = useState(null);
    const { productKey, rowCount: lotCount } = product;
    const lotsQuery = usePagedQuery(
        ["productLots", productKey],
        (database, lastLot) => listProductLots(database, productKey, lastLot),
    );
    const entriesQuery = usePagedQuery(
        ["productEntries", productKey],
        (database, lastEntry) =>
            listProductEntries(database, productKey, lastEntry),
    );
    const query = showsLots ? lotsQuery : entriesQuery;

    const renderLot = lot => (
        <LotRow lot={lot} onPress={() => setSelectedLot(lot)} />
    );
    const renderEntry = entry => <LedgerEntryRow isDated entry={entry} />;

    if (!query.isSuccess) {
        return <QueryState query={query} />;
    }
    return (
        <>
            <CardList
                query={query}
                renderRow={showsLots ? renderLot : renderEntry}
                header={
                    <View style={styles.header}>
                        {children}
                        <ChipRow
                            options={[
                                {
                                    value: true,
                                    label: "Purchases",
                                    count: lotCount,
                                },
                                { value: false, label: "Sales and returns" },
                            ]}
                            value={showsLots}
                            onChange={setShowsLots}
                        />
                    </View>
                }
                emptyState={
                    <Banner
                        icon={Tag}
                        message="No sales or returns of this item yet."
                    />
                }
            />
            <LotSheet
                lot={selectedLot}
                onDeleted={() => lotCount === 1 && navigation.goBack()}
                onClose={() => setSelectedLot(null)}
            />
        </>
    );
};

export default ProductActivity;

const styles = StyleSheet.create({
    header: { gap: spacing.md, marginBottom: spacing.sm },
});
