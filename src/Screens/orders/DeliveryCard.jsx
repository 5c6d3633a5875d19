import AtSign from "lucide-react-native/icons/at-sign";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import Store from "lucide-react-native/icons/store";
import Truck from "lucide-react-native/icons/truck";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import EmailAddress from "../../Components/privacy/EmailAddress";
import FreeText from "../../Components/privacy/FreeText";
import PostalAddress from "../../Components/privacy/PostalAddress";
import RowGroup from "../../Components/RowGroup";
import StatusPill from "../../Components/StatusPill";
import { useCalendar } from "../../Config/team";
import { formatInstantDay } from "../../Domain/dateLabels";
import {
    describePackageStatus,
    formatPackageSubtitle,
} from "../../Domain/packages";
import { openRoute } from "../../Routes/navigation";

const OrderPackageRow = ({ parcel, title }) => {
    const { label, tone } = describePackageStatus(parcel);
    return (
        <ListRow
            hasChevron
            isMultiline
            leading={<IconTile icon={Truck} tone={tone} />}
            title={title}
            subtitle={formatPackageSubtitle({
                carrier: parcel.carrier,
                trackingNumber: parcel.trackingNumber,
            })}
            trailing={<StatusPill label={label} tone={tone} />}
            onPress={() => openRoute("PackageDetail", { packageId: parcel.id })}
        />
    );
};

const InformationRow = ({ icon, ...rowProps }) => (
    <ListRow
        isMultiline
        leading={<IconTile icon={icon} tone="neutral" />}
        {...rowProps}
    />
);

const AddressRow = ({ order: { isStorePickup, placeLabel, shipToText } }) => {
    const shippingTitle = placeLabel
        ? `Ships to ${placeLabel}`
        : "Shipping address";
    return (
        <InformationRow
            icon={isStorePickup ? Store : MapPin}
            title={isStorePickup ? "Store pickup" : shippingTitle}
            subtitle={
                shipToText ? (
                    <PostalAddress address={shipToText} />
                ) : (
                    !placeLabel && "No address yet"
                )
            }
        />
    );
};

/** An order's packages, address, account and emails. */
const DeliveryCard = ({ order, packages, emails }) => {
    const calendar = useCalendar();
    const isUndelivered = ["confirmed", "shipped"].includes(order.status);
    return (
        <RowGroup>
            {packages.map((parcel, index) => (
                <OrderPackageRow
                    key={parcel.id}
                    parcel={parcel}
                    title={`Package ${index + 1} of ${packages.length}`}
                />
            ))}
            {packages.length === 0 && isUndelivered && (
                <ListRow
                    leading={<IconTile icon={Plus} />}
                    title="No package yet"
                    subtitle="Add a tracking number"
                    onPress={() =>
                        openRoute("PackageForm", { orderId: order.id })
                    }
                />
            )}
            <AddressRow order={order} />
            {order.accountEmail !== "" && (
                <InformationRow
                    icon={AtSign}
                    title="Ordered with"
                    subtitle={<EmailAddress address={order.accountEmail} />}
                />
            )}
            {emails.map(email => (
                <InformationRow
                    key={email.id}
                    icon={Mail}
                    title={
                        <FreeText
                            text={
                                email.subject
                                    ? `“${email.subject}”`
                                    : "No subject"
                            }
                        />
                    }
                    subtitle={
                        <>
                            Email to <EmailAddress address={email.recipient} />{" "}
                            · {formatInstantDay(email.receivedAt, calendar)}
                        </>
                    }
                />
            ))}
        </RowGroup>
    );
};

export default DeliveryCard;
