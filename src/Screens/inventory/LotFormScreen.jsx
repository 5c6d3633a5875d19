import Barcode from "lucide-react-native/icons/barcode";
import { z } from "zod";
import AmountField from "../../Components/forms/AmountField";
import ChipField from "../../Components/forms/ChipField";
import DateField from "../../Components/forms/DateField";
import FieldRow from "../../Components/forms/FieldRow";
import FormLoader from "../../Components/forms/FormLoader";
import FormScreen from "../../Components/forms/FormScreen";
import QuantityField from "../../Components/forms/QuantityField";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useCalendar } from "../../Config/team";
import { getProductBarcode } from "../../Database/barcodes";
import { useLocalWrite } from "../../Database/hooks";
import { createLot, getLot, updateLot } from "../../Database/lots";
import {
    createOptionalTextSchema,
    createTextSchema,
    formatAmountInput,
    optionalAmountSchema,
    quantitySchema,
} from "../../Domain/schemas";
import { createPastDaySchema } from "../../Domain/stockSchemas";

const STATUS_OPTIONS = [
    { value: "in_stock", label: "In stock" },
    { value: "incoming", label: "Incoming" },
];

function createLotSchema({ soldQuantity = 0, adjustedQuantity = 0 }, today) {
    const removedCount = soldQuantity + adjustedQuantity;
    return z.object({
        title: createTextSchema(300, "Enter the item’s name."),
        variant: createOptionalTextSchema(120),
        barcode: createOptionalTextSchema(80),
        purchasedQuantity: quantitySchema.refine(
            quantity => quantity >= removedCount,
            `${removedCount} already sold or returned. Enter ${removedCount} or more.`,
        ),
        unitCost: optionalAmountSchema,
        purchasedOn: createPastDaySchema(today),
        status: z.string(),
    });
}

/** `lot` has no `id` while it is new. */
const LotForm = ({ lot }) => {
    const { today } = useCalendar();
    const form = useZodForm(createLotSchema(lot, today), {
        title: lot.title ?? "",
        variant: lot.variant ?? "",
        barcode: lot.barcode ?? "",
        purchasedQuantity: String(lot.purchasedQuantity ?? 1),
        unitCost: formatAmountInput(lot.unitCost),
        purchasedOn: lot.purchasedOn ?? today,
        status: lot.status ?? "in_stock",
    });
    const addLot = useLocalWrite(createLot);
    const editLot = useLocalWrite(updateLot);

    const saveLot = (values, editedValues) =>
        lot.id ? editLot({ id: lot.id, ...editedValues }) : addLot(values);

    return (
        <FormScreen
            title={lot.id ? "Edit purchase" : "Add an item"}
            form={form}
            submitLabel={lot.id ? "Save purchase" : "Save item"}
            onSubmit={saveLot}
        >
            <TextField
                name="title"
                label="Item"
                placeholder="What you bought"
                autoCapitalize="words"
                nextName="variant"
            />
            <TextField
                name="variant"
                label="Size or color"
                placeholder="Optional"
                nextName="purchasedQuantity"
            />
            <FieldRow>
                <QuantityField
                    name="purchasedQuantity"
                    label="Quantity bought"
                    nextName="unitCost"
                />
                <AmountField
                    name="unitCost"
                    label="Cost per unit"
                    hint="With tax and shipping"
                    nextName="barcode"
                />
            </FieldRow>
            <ChipField name="status" label="Status" options={STATUS_OPTIONS} />
            <DateField name="purchasedOn" label="Bought on" />
            <TextField
                name="barcode"
                label="Barcode"
                icon={Barcode}
                placeholder="Optional"
                hint="Lets you and your packers find it with the scanner."
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </FormScreen>
    );
};

async function readLot(database, id) {
    const lot = await getLot(database, id);
    return lot && { ...lot, barcode: await getProductBarcode(database, id) };
}

/** Edits the lot `inventoryItemId`, or adds one that starts with the other route params. */
const LotFormScreen = ({ route }) => {
    const { inventoryItemId, ...newLot } = route.params ?? {};
    return inventoryItemId ? (
        <FormLoader
            title="Edit purchase"
            readData={database => readLot(database, inventoryItemId)}
        >
            {lot => <LotForm lot={lot} />}
        </FormLoader>
    ) : (
        <LotForm lot={newLot} />
    );
};

export default LotFormScreen;
