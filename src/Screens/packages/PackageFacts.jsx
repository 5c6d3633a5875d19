import Barcode from "lucide-react-native/icons/barcode";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import MapPin from "lucide-react-native/icons/map-pin";
import Tag from "lucide-react-native/icons/tag";
import Icon from "../../Components/Icon";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import Monogram from "../../Components/Monogram";
import PostalAddress from "../../Components/privacy/PostalAddress";
import RowGroup from "../../Components/RowGroup";
import { useCopyText } from "../../Components/useCopyText";
import { countUnits } from "../../Domain/allocations";
import { formatTrackingNumber } from "../../Domain/carriers";
import {
    abbreviateIdentifier,
    formatCount,
    joinDetails,
} from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";

const TrackingNumberRow = ({ parcel }) => {
    const copyText = useCopyText();
    const leading = <IconTile icon={Barcode} tone="neutral" />;

    if (!parcel.trackingNumber) {
        return (
            <ListRow
                leading={leading}
                title="Add the tracking number"
                subtitle="The store didn’t send one"
                onPress={() => openRoute("PackageForm", { parcel })}
            />
        );
    }
    return (
        <ListRow
            isMultiline
            aria-label={`Copy tracking number ${parcel.trackingNumber}`}
            leading={leading}
            title={formatTrackingNumber(parcel.trackingNumber)}
            subtitle={parcel.carrier || "Carrier not known yet"}
            trailing={<Icon icon={Copy} color="link" size={20} />}
            onPress={() => copyText("Tracking number", parcel.trackingNumber)}
        />
    );
};

const LinkedOrderRow = ({ order }) => {
    const unitCount = countUnits(order.items);
    const name =
        `${order.retailer} order ${abbreviateIdentifier(order.orderNumber)}`.trim();
    return (
        <ListRow
            leading={<Monogram name={order.retailer} />}
            title={order.items[0]?.title ?? name}
            subtitle={
                unitCount > 0 &&
                joinDetails(name, formatCount(unitCount, "item"))
            }
            onPress={() => openRoute("OrderDetail", { orderId: order.id })}
        />
    );
};

/** The package's number, its orders or sale, and an address that is none of the team's places. */
const PackageFacts = ({ parcel }) => {
    const { destinationText, isStorePickup, orders, saleId } = parcel;
    const isInbound = parcel.direction === "inbound";
    const canSavePlace = isInbound && !isStorePickup;
    return (
        <RowGroup>
            {(parcel.trackingNumber !== "" || !isStorePickup) && (
                <TrackingNumberRow parcel={parcel} />
            )}
            {orders.map(order => (
                <LinkedOrderRow key={order.id} order={order} />
            ))}
            {isInbound && orders.length === 0 && (
                <ListRow
                    leading={<IconTile icon={Link} />}
                    title="Link to an order"
                    subtitle="Its items go in stock on delivery"
                    onPress={() =>
                        openRoute("PackageOrders", { packageId: parcel.id })
                    }
                />
            )}
            {saleId && (
                <ListRow
                    leading={<IconTile icon={Tag} tone="success" />}
                    title={parcel.itemTitle}
                    subtitle="Your sale"
                    onPress={() => openRoute("SaleDetail", { saleId })}
                />
            )}
            {Boolean(destinationText) && !parcel.placeId && (
                <ListRow
                    isMultiline
                    leading={<IconTile icon={MapPin} tone="pending" />}
                    title={<PostalAddress address={destinationText} />}
                    subtitle={
                        canSavePlace && "Save it as a place for delivery alerts"
                    }
                    onPress={
                        canSavePlace
                            ? () =>
                                  openRoute("PlaceForm", {
                                      addressText: destinationText,
                                  })
                            : undefined
                    }
                />
            )}
        </RowGroup>
    );
};

export default PackageFacts;
