import FormLoader from "../../Components/forms/FormLoader";
import { listPlaces } from "../../Database/places";
import { getShipment } from "../../Database/shipments";
import BuyLabelForm from "./BuyLabelForm";

async function readFormData(database, { saleId }) {
    const shipment = await getShipment(database, saleId);
    return shipment && { shipment, places: await listPlaces(database) };
}

const LabelFormScreen = () => (
    <FormLoader title="Shipping label" readData={readFormData}>
        {formData => <BuyLabelForm {...formData} />}
    </FormLoader>
);

export default LabelFormScreen;
