import Check from "lucide-react-native/icons/check";

import AppText from "../../Components/AppText";
import EmptyState from "../../Components/EmptyState";
import CardList from "../../Components/layout/CardList";
import ScreenLayout from "../../Components/layout/ScreenLayout";
import PostalAddress from "../../Components/privacy/PostalAddress";
import { usePagedQuery } from "../../Database/hooks";
import { listUnlabeled } from "../../Database/shipments";
import { useCapabilitiesStore } from "../../stores/capabilitiesStore";
import SoldItemRow from "../sales/SoldItemRow";

/** Chooses the sale of the open form `formRouteName`, or else of a new label. */
const LabelSaleScreen = ({ navigation, route }) => {
    const canBuy = useCapabilitiesStore(state => state.hasLabelBackend);
    const salesQuery = usePagedQuery(["unlabeledSales"], listUnlabeled);
    const formRouteName =
        route.params?.formRouteName ?? (canBuy ? "LabelForm" : "AttachLabel");

    return (
        <ScreenLayout title="Choose a sale" query={salesQuery}>
            <CardList
                query={salesQuery}
                renderRow={sale => (
                    <SoldItemRow
                        isMultiline
                        sale={sale}
                        trailing={
                            Boolean(sale.buyerCity) && (
                                <AppText
                                    variant="caption"
                                    color="textSecondary"
                                >
                                    <PostalAddress address={sale.buyerCity} />
                                </AppText>
                            )
                        }
                        hasChevron
                        onPress={() =>
                            navigation.popTo(formRouteName, { saleId: sale.id })
                        }
                    />
                )}
                emptyState={
                    <EmptyState
                        icon={Check}
                        title="No sale needs a label"
                        message="Log a sale first, then give it a label."
                        action={{
                            label: "Log a sale",
                            onPress: () => navigation.navigate("LogSale"),
                        }}
                    />
                }
            />
        </ScreenLayout>
    );
};

export default LabelSaleScreen;
