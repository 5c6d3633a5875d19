import { keepPreviousData } from "@tanstack/react-query";
import Barcode from "lucide-react-native/icons/barcode";
import PackageCheck from "lucide-react-native/icons/package-check";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import TextButton from "../../Components/TextButton";
import { useLocalQuery } from "../../Database/hooks";
import { findPackageByNumber } from "../../Database/packages";
import { listTrackingCandidates } from "../../Domain/barcodes";
import { getPackageTitle } from "../../Domain/packages";
import {
    abbreviateIdentifier,
    formatCount,
    joinDetails,
} from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import PackageIcon from "../packages/PackageIcon";
import MatchCard from "./MatchCard";

function addPackages(database, receipts) {
    return Promise.all(
        receipts.map(async receipt => ({
            ...receipt,
            parcel: await findPackageByNumber(
                database,
                listTrackingCandidates(receipt.number),
            ),
        })),
    );
}

function describeOutcome({ parcel, wasMarked }) {
    if (!parcel) {
        return "Not tracked yet";
    }
    if (parcel.direction === "outbound") {
        return "Skipped, going to a buyer";
    }
    return wasMarked ? "Marked delivered" : "Already delivered";
}

const ReceiptRow = ({ receipt, onUndo }) => {
    const { parcel, number, wasMarked } = receipt;
    const action = parcel
        ? wasMarked && { label: "Undo", onPress: () => onUndo(receipt) }
        : {
              label: "Add",
              onPress: () =>
                  openRoute("PackageForm", {
                      code: number,
                      status: "delivered",
                  }),
          };
    return (
        <ListRow
            leading={
                parcel ? (
                    <PackageIcon parcel={parcel} />
                ) : (
                    <IconTile icon={Barcode} tone="warning" />
                )
            }
            title={parcel ? getPackageTitle(parcel) : "Unknown box"}
            subtitle={joinDetails(
                describeOutcome(receipt),
                abbreviateIdentifier(number),
            )}
            trailing={action && <TextButton {...action} />}
        />
    );
};

const ReceiptList = ({ receiving: { receipts, undoReceipt } }) => {
    const { data: rows = [] } = useLocalQuery(
        ["receipts", receipts],
        database => addPackages(database, receipts),
        {
            placeholderData: keepPreviousData,
        },
    );
    const receivedCount = rows.filter(
        ({ parcel }) => parcel?.direction === "inbound",
    ).length;
    const unknownCount = rows.filter(({ parcel }) => !parcel).length;

    return (
        <MatchCard
            title={
                rows.length === 0
                    ? "Receive boxes"
                    : `${formatCount(receivedCount, "box", "boxes")} received`
            }
            status={
                unknownCount > 0 && {
                    label: `${unknownCount} unknown`,
                    tone: "warning",
                }
            }
        >
            {rows.length === 0 && (
                <ListRow
                    isMultiline
                    leading={<IconTile icon={PackageCheck} tone="success" />}
                    title="Go through the stack"
                    subtitle="Each tracking number marks its box delivered."
                />
            )}
            {rows.map(receipt => (
                <ReceiptRow
                    key={receipt.number}
                    receipt={receipt}
                    onUndo={undoReceipt}
                />
            ))}
        </MatchCard>
    );
};

export default ReceiptList;
