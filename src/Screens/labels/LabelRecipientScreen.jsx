import FormLoader from "../../Components/forms/FormLoader";
import FormScreen from "../../Components/forms/FormScreen";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useLocalWrite } from "../../Database/hooks";
import { updateSale } from "../../Database/sales";
import { getShipment } from "../../Database/shipments";
import { recipientSchema } from "../../Domain/labels";
import BuyerFields from "../sales/BuyerFields";

const TITLE = "Ship to";

const RecipientForm = ({ sale }) => {
    const form = useZodForm(recipientSchema, sale);
    const editSale = useLocalWrite(updateSale);

    return (
        <FormScreen
            title={TITLE}
            form={form}
            submitLabel="Save address"
            onSubmit={(values, editedValues) =>
                editSale({ id: sale.id, ...editedValues })
            }
        >
            <BuyerFields isRequired />
        </FormScreen>
    );
};

const LabelRecipientScreen = () => (
    <FormLoader
        title={TITLE}
        readData={(database, { saleId }) => getShipment(database, saleId)}
    >
        {sale => <RecipientForm sale={sale} />}
    </FormLoader>
);

export default LabelRecipientScreen;
