import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Sheet from "./Sheet";

/** Asks before a destructive action. Confirming closes the sheet, then calls `onConfirm`. */
const ConfirmSheet = ({
    confirmLabel,
    confirmVariant = "destructive",
    cancelLabel = "Cancel",
    onConfirm,
    onClose,
    children,
    ...sheetProps
}) => {
    const confirmAction = () => {
        onClose();
        onConfirm();
    };
    return (
        <Sheet onClose={onClose} {...sheetProps}>
            {children}
            <ButtonRow>
                <Button variant="tonal" label={cancelLabel} onPress={onClose} />
                <Button
                    variant={confirmVariant}
                    label={confirmLabel}
                    onPress={confirmAction}
                />
            </ButtonRow>
        </Sheet>
    );
};

export default ConfirmSheet;
