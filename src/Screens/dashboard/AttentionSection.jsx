import CircleX from "lucide-react-native/icons/circle-x";
import ListChecks from "lucide-react-native/icons/list-checks";
import MailWarning from "lucide-react-native/icons/mail-warning";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import EmailAddress from "../../Components/privacy/EmailAddress";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import TextButton from "../../Components/TextButton";
import { useCalendar, useRole } from "../../Config/team";
import { formatElapsedTime } from "../../Domain/dateLabels";
import { getServiceName } from "../../Domain/inboxes";
import { formatCount, joinDetails } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import { useReconnectInbox } from "../inboxes/useReconnectInbox";

const CancellationRow = ({ orders, orderCount }) => {
    const calendar = useCalendar();
    const [{ retailer, title, canceledAt }] = orders;
    const isOneRetailer =
        orders.filter(order => order.retailer === retailer).length ===
        orderCount;
    const countText = formatCount(orderCount, "order");
    return (
        <ListRow
            leading={<IconTile icon={CircleX} tone="danger" />}
            title={
                isOneRetailer
                    ? `${retailer} canceled ${countText}`
                    : `${countText} canceled`
            }
            subtitle={joinDetails(
                title,
                canceledAt
                    ? formatElapsedTime(canceledAt, calendar)
                    : "Some items",
            )}
            onPress={() => openRoute("Orders", { hasNewCancellation: true })}
        />
    );
};

const FailedInboxRow = ({ inbox }) => {
    const isOwner = useRole() === "owner";
    const { reconnectInbox, isPending } = useReconnectInbox();
    const ownerProps =
        inbox.status === "revoked"
            ? {
                  trailing: (
                      <TextButton
                          label="Reconnect"
                          weight="semiBold"
                          disabled={isPending}
                          onPress={() => reconnectInbox(inbox)}
                      />
                  ),
              }
            : { onPress: () => openRoute("Inboxes") };
    return (
        <ListRow
            leading={<IconTile icon={MailWarning} tone="warning" />}
            title={`${getServiceName(inbox)} scan failed`}
            subtitle={
                isOwner ? (
                    <EmailAddress address={inbox.address} />
                ) : (
                    "Ask the team’s owner to check it"
                )
            }
            {...(isOwner && ownerProps)}
        />
    );
};

const AttentionSection = ({ dashboard }) => {
    const {
        cancellationCount,
        cancellations,
        exceptionCount,
        failedInboxes,
        reviewCount,
    } = dashboard;
    if (
        cancellations.length +
            failedInboxes.length +
            exceptionCount +
            reviewCount ===
        0
    ) {
        return null;
    }
    return (
        <Section title="Needs attention">
            <RowGroup>
                {cancellations.length > 0 && (
                    <CancellationRow
                        orders={cancellations}
                        orderCount={cancellationCount}
                    />
                )}
                {failedInboxes.map(inbox => (
                    <FailedInboxRow key={inbox.id} inbox={inbox} />
                ))}
                {exceptionCount > 0 && (
                    <ListRow
                        leading={
                            <IconTile icon={TriangleAlert} tone="danger" />
                        }
                        title={formatCount(exceptionCount, "delivery problem")}
                        subtitle="See what the carrier says"
                        onPress={() =>
                            openRoute("PackageGroup", { group: "exception" })
                        }
                    />
                )}
                {reviewCount > 0 && (
                    <ListRow
                        leading={<IconTile icon={ListChecks} tone="pending" />}
                        title={`${formatCount(reviewCount, "thing")} to review`}
                        subtitle="Emails we weren’t sure about"
                        onPress={() => openRoute("Review")}
                    />
                )}
            </RowGroup>
        </Section>
    );
};

export default AttentionSection;
