import { useWatch } from "react-hook-form";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import AmountField from "../../Components/forms/AmountField";
import DateField from "../../Components/forms/DateField";
import FieldRow from "../../Components/forms/FieldRow";
import FormLoader from "../../Components/forms/FormLoader";
import FormScreen from "../../Components/forms/FormScreen";
import { useSuggestedAmount } from "../../Components/forms/useSuggestedAmount";
import { useZodForm } from "../../Components/forms/useZodForm";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { useCalendar } from "../../Config/team";
import { useLocalWrite } from "../../Database/hooks";
import {
    createRefund,
    deleteRefund,
    getRefund,
    updateRefund,
} from "../../Database/refunds";
import { getSale } from "../../Database/sales";
import {
    calculateCost,
    countUnits,
    serializePortions,
    takeUnits,
} from "../../Domain/allocations";
import { formatDay } from "../../Domain/dateLabels";
import { getMonth } from "../../Domain/dates";
import { prorateFees } from "../../Domain/fees";
import { formatMonthName } from "../../Domain/periods";
import { formatSoldUnits } from "../../Domain/products";
import { buildRefundValues, createRefundSchema } from "../../Domain/refundForm";
import { calculateRefundable, hasResoldUnits } from "../../Domain/refunds";
import { quantitySchema } from "../../Domain/schemas";
import { parseAmountOrZero } from "../../Domain/stockSchemas";
import { joinDetails } from "../../Domain/text";
import {
    getChangedFields,
    getUpdatedRowId,
    retryMutation,
} from "../../Sync/rejections";
import RejectionBanner from "../rejectedEdits/RejectionBanner";
import ProfitPreview from "./ProfitPreview";
import RestockField from "./RestockField";

const RefundPreview = ({ refundable }) => {
    const values = useWatch();
    const restockQuantity =
        quantitySchema.safeParse(values.restockQuantity).data ?? 0;
    const needsCost = calculateCost(refundable.portions) === null;
    return (
        <ProfitPreview
            amounts={{
                revenue: -parseAmountOrZero(values.amount),
                fees: -parseAmountOrZero(values.returnedFees),
                shippingCost: 0,
                cost: needsCost
                    ? null
                    : -calculateCost(
                          takeUnits(refundable.portions, restockQuantity),
                      ),
            }}
            caption={`Counts in ${formatMonthName(getMonth(values.refundedOn))}. The sale stays as it was.`}
        />
    );
};

const RefundForm = ({
    title,
    sale,
    refund,
    rejectedMutation,
    initialFields,
}) => {
    const calendar = useCalendar();
    const formatAmount = useFormatAmount();
    const refundable = calculateRefundable(sale, refund?.id);
    const isRestockFixed = refund !== null && hasResoldUnits(sale, refund);
    const limits = { refundable, soldAt: sale.soldAt, today: calendar.today };
    const form = useZodForm(
        createRefundSchema(limits),
        buildRefundValues(initialFields, limits),
    );
    const areFeesTyped = useSuggestedAmount(form, {
        name: "returnedFees",
        suggestAmount: values =>
            prorateFees(refundable, parseAmountOrZero(values.amount)),
        isInitiallyTyped: initialFields.returnedFees !== undefined,
    });
    const addRefund = useLocalWrite(createRefund);
    const editRefund = useLocalWrite(updateRefund);
    const retryRefund = useLocalWrite(retryMutation);
    const removeRefund = useLocalWrite(deleteRefund);

    const buildFields = ({ restockQuantity, ...fields }) =>
        isRestockFixed || restockQuantity === undefined
            ? fields
            : {
                  ...fields,
                  restocks: serializePortions(
                      takeUnits(refundable.portions, restockQuantity ?? 0),
                  ),
              };

    const saveRefund = (values, editedValues) => {
        if (rejectedMutation) {
            return retryRefund({
                id: rejectedMutation.id,
                correctedFields: {
                    restocks: refund?.restocks,
                    ...buildFields(values),
                },
            });
        }
        return refund
            ? editRefund({ id: refund.id, ...buildFields(editedValues) })
            : addRefund({ saleId: sale.id, ...buildFields(values) });
    };

    return (
        <FormScreen
            title={title}
            form={form}
            submitLabel="Save refund"
            onSubmit={saveRefund}
            footer={<RefundPreview refundable={refundable} />}
            deletion={
                refund &&
                !isRestockFixed && {
                    label: "Delete refund",
                    title: "Delete this refund?",
                    message: "Any units it restocked count as sold again.",
                    onDelete: () => removeRefund(refund.id),
                }
            }
        >
            {rejectedMutation && (
                <RejectionBanner mutation={rejectedMutation} />
            )}
            <Card>
                <ListRow
                    leading={<ItemIcon title={sale.title} />}
                    title={formatSoldUnits(sale)}
                    subtitle={joinDetails(
                        sale.platform,
                        formatAmount(sale.price),
                        formatDay(sale.soldAt, calendar),
                    )}
                />
            </Card>
            <FieldRow>
                <AmountField
                    name="amount"
                    label="Amount refunded"
                    hint={`Up to ${formatAmount(refundable.amount)}`}
                    nextName="returnedFees"
                />
                <AmountField
                    name="returnedFees"
                    label="Fees returned"
                    hint={!areFeesTyped && "Estimate"}
                    placeholder="0.00"
                />
            </FieldRow>
            <DateField name="refundedOn" label="Date" />
            {isRestockFixed ? (
                <Banner
                    title="Its restocked units have left again"
                    message="To undo the restock or delete this refund, delete their later sale or return first."
                />
            ) : (
                <RestockField unitCount={countUnits(refundable.portions)} />
            )}
        </FormScreen>
    );
};

async function readFormData(database, { saleId, refundId, rejectedMutation }) {
    const editedRefundId = refundId ?? getUpdatedRowId(rejectedMutation);
    const refund = editedRefundId
        ? await getRefund(database, editedRefundId)
        : null;
    const initialFields = {
        saleId,
        ...refund,
        ...(rejectedMutation && getChangedFields(rejectedMutation)),
    };
    const sale = initialFields.saleId
        ? await getSale(database, initialFields.saleId)
        : null;
    return sale && { sale, refund, rejectedMutation, initialFields };
}

/** The route param is `saleId` for a new refund, `refundId` or `rejectedMutation`. */
const RefundFormScreen = ({ route }) => {
    const title = route.params.refundId ? "Edit refund" : "Log refund";
    return (
        <FormLoader title={title} readData={readFormData}>
            {data => <RefundForm title={title} {...data} />}
        </FormLoader>
    );
};

export default RefundFormScreen;
