import Paperclip from "lucide-react-native/icons/paperclip";
import Printer from "lucide-react-native/icons/printer";

import Card from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import PostalAddress from "../../Components/privacy/PostalAddress";
import RowGroup from "../../Components/RowGroup";
import { useLocalQuery } from "../../Database/hooks";
import { findSaleLabel } from "../../Database/labels";
import { isAwaitingShipment } from "../../Domain/shipStates";
import { formatDestination, formatLabelSummary } from "../../Domain/labels";
import { openRoute } from "../../Routes/navigation";
import { useCapabilitiesStore } from "../../stores/capabilitiesStore";
import { useIsOffline } from "../../stores/syncStore";
import { useOpenPaidRoute } from "./useOpenPaidRoute";

const NewLabelRows = ({ sale }) => {
    const canBuy = useCapabilitiesStore(state => state.hasLabelBackend);
    const openPaidRoute = useOpenPaidRoute();
    const offlineNote = useIsOffline() && "Needs connection";
    const destination = formatDestination(sale);
    const rateNote = destination ? (
        <>
            Compare rates to <PostalAddress address={destination} />
        </>
    ) : (
        "Compare carriers’ rates"
    );

    return (
        <RowGroup>
            {canBuy && (
                <ListRow
                    leading={<IconTile icon={Printer} />}
                    title="Buy a shipping label"
                    subtitle={offlineNote || rateNote}
                    onPress={() =>
                        openPaidRoute("LabelForm", { saleId: sale.id })
                    }
                />
            )}
            <ListRow
                leading={<IconTile icon={Paperclip} />}
                title="Attach a label"
                subtitle={offlineNote || "Use a marketplace’s prepaid PDF"}
                onPress={() =>
                    openPaidRoute("AttachLabel", { saleId: sale.id })
                }
            />
        </RowGroup>
    );
};

/** A sale's label or, until the sale has shipped, the ways to get one. */
const SaleLabelCard = ({ sale }) => {
    const label = useLocalQuery(["saleLabel", sale.id], database =>
        findSaleLabel(database, sale.id),
    ).data;

    if (label) {
        return (
            <Card>
                <ListRow
                    leading={<IconTile icon={Printer} tone="success" />}
                    title="Shipping label"
                    subtitle={formatLabelSummary(label)}
                    onPress={() =>
                        openRoute("LabelDetail", { labelId: label.id })
                    }
                />
            </Card>
        );
    }
    return (
        label === null &&
        isAwaitingShipment(sale) && <NewLabelRows sale={sale} />
    );
};

export default SaleLabelCard;
