import AppText from "../../Components/AppText";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import PostalAddress from "../../Components/privacy/PostalAddress";
import StatusPill from "../../Components/StatusPill";
import { formatDestination } from "../../Domain/labels";
import { formatVariant } from "../../Domain/products";
import { describeVenue } from "../../Domain/sales";
import { formatNumber } from "../../Domain/text";

/** "Size 11 · To Tampa, FL". Renders bare text, so it belongs inside AppText. */
const ShipmentDetails = ({ shipment }) => {
    const destination = formatDestination(shipment);

    return (
        <>
            {Boolean(shipment.variant) && (
                <AppText variant="caption" weight="semiBold">
                    {`${formatVariant(shipment.variant)} · `}
                </AppText>
            )}
            {destination ? (
                <>
                    To <PostalAddress address={destination} />
                </>
            ) : (
                `Sold ${describeVenue(shipment.platform)}`
            )}
        </>
    );
};

/** `status` holds StatusPill props. The title wraps, because its end tells similar items apart. */
const ShipmentRow = ({ shipment, status, onPress }) => (
    <ListRow
        isMultiline
        leading={<ItemIcon title={shipment.title} />}
        title={shipment.title}
        subtitle={<ShipmentDetails shipment={shipment} />}
        trailing={
            <>
                <AppText variant="heading">
                    × {formatNumber(shipment.quantity)}
                </AppText>
                {status && <StatusPill {...status} />}
            </>
        }
        hasChevron={Boolean(onPress)}
        onPress={onPress}
    />
);

export default ShipmentRow;
