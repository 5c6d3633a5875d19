import AppText from "../../Components/AppText";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import PostalAddress from "../../Components/privacy/PostalAddress";
import StatusPill from "../../Components/StatusPill";
import { formatDestination } from "../../Domain/labels";
import { formatProductName } from "../../Domain/products";
import { describeVenue } from "../../Domain/sales";
import { formatNumber } from "../../Domain/text";

/** `status` holds StatusPill props. The name wraps, because its end tells variants apart. */
const ShipmentRow = ({ shipment, status, onPress }) => {
    const destination = formatDestination(shipment);

    return (
        <ListRow
            isMultiline
            hasChevron={Boolean(onPress)}
            onPress={onPress}
            leading={<ItemIcon title={shipment.title} />}
            title={formatProductName(shipment)}
            subtitle={
                destination ? (
                    <>
                        To <PostalAddress address={destination} />
                    </>
                ) : (
                    `Sold ${describeVenue(shipment.platform)}`
                )
            }
            trailing={
                <>
                    <AppText variant="heading">
                        × {formatNumber(shipment.quantity)}
                    </AppText>
                    {status && <StatusPill {...status} />}
                </>
            }
        />
    );
};

export default ShipmentRow;
