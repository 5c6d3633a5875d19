import { useWatch } from "react-hook-form";
import { z } from "zod";
import Card from "../../Components/Card";
import AmountField from "../../Components/forms/AmountField";
import ChipField from "../../Components/forms/ChipField";
import DateField from "../../Components/forms/DateField";
import FieldRow from "../../Components/forms/FieldRow";
import FormLoader from "../../Components/forms/FormLoader";
import FormScreen from "../../Components/forms/FormScreen";
import QuantityField from "../../Components/forms/QuantityField";
import { useSuggestedAmount } from "../../Components/forms/useSuggestedAmount";
import { useZodForm } from "../../Components/forms/useZodForm";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { useCalendar } from "../../Config/team";
import {
    createAdjustment,
    deleteAdjustment,
    getAdjustment,
    updateAdjustment,
} from "../../Database/adjustments";
import { useLocalWrite } from "../../Database/hooks";
import { getLot } from "../../Database/lots";
import { calculateCost } from "../../Domain/allocations";
import { describeUnitCost } from "../../Domain/lots";
import { formatProductName } from "../../Domain/products";
import { formatAmountInput, quantitySchema } from "../../Domain/schemas";
import {
    createPastDaySchema,
    createStockQuantitySchema,
    parseAmountOrZero,
    zeroDefaultAmountSchema,
} from "../../Domain/stockSchemas";
import { formatNumber, joinDetails } from "../../Domain/text";
import ProfitPreview from "../sales/ProfitPreview";

const TITLE = "Return or write off";

const KIND_OPTIONS = [
    { value: "return", label: "Returned to retailer" },
    { value: "write_off", label: "Written off" },
];

function createAdjustmentSchema({ lot, adjustment, today }) {
    return z.object({
        kind: z.string(),
        quantity: createStockQuantitySchema(
            lot.quantity + (adjustment?.quantity ?? 0),
        ),
        recoveredAmount: zeroDefaultAmountSchema,
        adjustedOn: createPastDaySchema(today).refine(
            day => day >= lot.purchasedOn,
            "Choose the day you bought it or a later one.",
        ),
    });
}

function calculateRemovedCost({ unitCost }, values) {
    const quantity = quantitySchema.safeParse(values.quantity).data ?? 0;
    return calculateCost([{ quantity, unitCost }]);
}

/** A return usually recovers the whole cost, and a write-off nothing. */
function suggestRecoveredAmount(lot, values) {
    return values.kind === "return" ? calculateRemovedCost(lot, values) : null;
}

const AdjustmentPreview = ({ lot }) => {
    const values = useWatch();
    const formatAmount = useFormatAmount();
    const cost = calculateRemovedCost(lot, values);
    return (
        <ProfitPreview
            payoutLabel="Recovered"
            amounts={{
                revenue: parseAmountOrZero(values.recoveredAmount),
                fees: 0,
                shippingCost: 0,
                cost,
            }}
            caption={`After ${formatAmount(cost)} item cost`}
        />
    );
};

const AdjustmentForm = ({ lot, adjustment, initialFields, sourceEmailId }) => {
    const { today } = useCalendar();
    const formatAmount = useFormatAmount();
    const defaultValues = {
        kind: initialFields.kind ?? "return",
        quantity: String(initialFields.quantity ?? 1),
        adjustedOn: initialFields.adjustedOn ?? today,
    };
    const form = useZodForm(
        createAdjustmentSchema({ lot, adjustment, today }),
        {
            ...defaultValues,
            recoveredAmount: formatAmountInput(
                initialFields.recoveredAmount ??
                    suggestRecoveredAmount(lot, defaultValues),
            ),
        },
    );
    useSuggestedAmount(form, {
        name: "recoveredAmount",
        suggestAmount: values => suggestRecoveredAmount(lot, values),
        isInitiallyTyped: Number.isInteger(initialFields.recoveredAmount),
    });
    const noun = form.watch("kind") === "return" ? "return" : "write-off";
    const addAdjustment = useLocalWrite(createAdjustment);
    const editAdjustment = useLocalWrite(updateAdjustment);
    const removeAdjustment = useLocalWrite(deleteAdjustment);

    const saveAdjustment = (values, editedValues) =>
        adjustment
            ? editAdjustment({ id: adjustment.id, ...editedValues })
            : addAdjustment({
                  ...values,
                  inventoryItemId: lot.id,
                  sourceEmailId,
              });

    return (
        <FormScreen
            title={TITLE}
            form={form}
            submitLabel={`Save ${noun}`}
            onSubmit={saveAdjustment}
            footer={<AdjustmentPreview lot={lot} />}
            deletion={
                adjustment && {
                    label: `Delete ${noun}`,
                    title: `Delete this ${noun}?`,
                    message: "Its units go back into your inventory.",
                    onDelete: () => removeAdjustment(adjustment.id),
                }
            }
        >
            <Card>
                <ListRow
                    leading={<ItemIcon title={lot.title} />}
                    title={formatProductName(lot)}
                    subtitle={joinDetails(
                        `${formatNumber(lot.quantity)} left`,
                        describeUnitCost(lot.unitCost, formatAmount),
                        lot.retailer,
                    )}
                />
            </Card>
            <ChipField
                name="kind"
                label="What happened"
                options={KIND_OPTIONS}
            />
            <FieldRow>
                <QuantityField
                    name="quantity"
                    label="Quantity"
                    nextName="recoveredAmount"
                />
                <AmountField
                    name="recoveredAmount"
                    label="Recovered, total"
                    placeholder="0.00"
                />
            </FieldRow>
            <DateField
                name="adjustedOn"
                label="Date"
                hint="Any cost you didn’t recover counts in this month."
            />
        </FormScreen>
    );
};

/** The route params are { adjustmentId }, or { inventoryItemId } with any values to start from. */
async function readFormData(
    database,
    { adjustmentId, amountRecovered, day, sourceEmailId, ...fields },
) {
    const adjustment = adjustmentId
        ? await getAdjustment(database, adjustmentId)
        : null;
    const initialFields = adjustment ?? {
        ...fields,
        recoveredAmount: amountRecovered,
        adjustedOn: day,
    };
    const lot = await getLot(database, initialFields.inventoryItemId);
    return lot && { lot, adjustment, initialFields, sourceEmailId };
}

const AdjustmentFormScreen = () => (
    <FormLoader title={TITLE} readData={readFormData}>
        {data => <AdjustmentForm {...data} />}
    </FormLoader>
);

export default AdjustmentFormScreen;
