import { useState } from "react";
import { useLocalMutation } from "../../Database/hooks";
import {
    receivePackages,
    undoPackageDeliveries,
} from "../../Database/packageEdits";

/** The state of Receive mode. `receipts` holds receivePackages' results, newest first. */
export function useReceiving() {
    const [receipts, setReceipts] = useState([]);

    const addReceipt = receipt =>
        setReceipts(current => {
            const previousReceipt = current.find(
                ({ number }) => number === receipt.number,
            );
            const wasMarked =
                receipt.wasMarked || Boolean(previousReceipt?.wasMarked);
            return [
                { ...receipt, wasMarked },
                ...current.filter(
                    otherReceipt => otherReceipt !== previousReceipt,
                ),
            ];
        });

    const reception = useLocalMutation(receivePackages, {
        onSuccess: newReceipts => newReceipts.forEach(addReceipt),
    });
    const reversal = useLocalMutation(
        (transaction, { parcel }) =>
            undoPackageDeliveries(transaction, [parcel.id]),
        {
            onSuccess: (result, receipt) =>
                setReceipts(current =>
                    current.filter(({ number }) => number !== receipt.number),
                ),
        },
    );

    return {
        receipts,
        receiveCodes: reception.mutate,
        undoReceipt: reversal.mutate,
    };
}
