import Sheet from "../../Components/sheets/Sheet";
import { formatSoldUnits } from "../../Domain/products";
import LabelPreview from "../labels/LabelPreview";
import PrintButton from "../labels/PrintButton";

const LabelSheet = ({ shipment, onClose }) => (
    <Sheet
        isOpen
        title="Shipping label"
        message={formatSoldUnits(shipment)}
        onClose={onClose}
    >
        <LabelPreview labelId={shipment.labelId} />
        <PrintButton labelId={shipment.labelId} />
    </Sheet>
);

export default LabelSheet;
