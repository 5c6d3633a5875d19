import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import DateField from "../../Components/forms/DateField";
import FormLoader from "../../Components/forms/FormLoader";
import FormScreen from "../../Components/forms/FormScreen";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import TextButton from "../../Components/TextButton";
import { useServices } from "../../Config/services";
import { useCalendar } from "../../Config/team";
import { useLocalWrite } from "../../Database/hooks";
import { createSale, updateSale } from "../../Database/sales";
import { calculateCost, countUnits, takeUnits } from "../../Domain/allocations";
import {
    buildSaleFields,
    buildSaleValues,
    createSaleSchema,
} from "../../Domain/saleForm";
import { amountSchema } from "../../Domain/schemas";
import {
    createStockQuantitySchema,
    parseAmountOrZero,
} from "../../Domain/stockSchemas";
import { openRoute } from "../../Routes/navigation";
import { retryMutation } from "../../Sync/rejections";
import RejectionBanner from "../rejectedEdits/RejectionBanner";
import BuyerFields from "./BuyerFields";
import PlatformFields from "./PlatformFields";
import PriceFields from "./PriceFields";
import ProfitPreview from "./ProfitPreview";
import { readSaleFormData } from "./saleFormData";
import SaleItemField from "./SaleItemField";

const SalePreview = ({ portions = [] }) => {
    const values = useWatch();
    const formatAmount = useFormatAmount();
    const quantity = createStockQuantitySchema(countUnits(portions)).safeParse(
        values.quantity,
    ).data;
    const revenue = amountSchema.safeParse(values.price).data;
    const fees = parseAmountOrZero(values.fees);
    const shippingCost = parseAmountOrZero(values.shippingCost);
    if (quantity === undefined || revenue === undefined) {
        return (
            <ProfitPreview
                amounts={{ revenue, fees }}
                caption="Profit needs the item, quantity and price."
            />
        );
    }
    const cost = calculateCost(takeUnits(portions, quantity));
    return (
        <ProfitPreview
            amounts={{ revenue, fees, shippingCost, cost }}
            caption={`After ${formatAmount(cost)} item cost and ${formatAmount(shippingCost)} shipping`}
        />
    );
};

const SaleForm = ({
    title,
    sale,
    rejectedMutation,
    initialFields,
    stock,
    feeRules,
}) => {
    const navigation = useNavigation();
    const { haptics } = useServices();
    const { today } = useCalendar();
    const portions = stock?.portions;
    const form = useZodForm(
        createSaleSchema({ portions, refunds: sale?.refunds, today }),
        buildSaleValues(initialFields, today),
    );
    const addSale = useLocalWrite(createSale);
    const editSale = useLocalWrite(updateSale);
    const retrySale = useLocalWrite(retryMutation);

    const saveSale = (values, editedValues) => {
        const fields = buildSaleFields({
            values,
            // A correction starts from values that the sale does not have yet.
            editedValues: rejectedMutation ? values : editedValues,
            portions,
            sale,
        });
        if (rejectedMutation) {
            return retrySale({
                id: rejectedMutation.id,
                correctedFields: fields,
            });
        }
        return sale ? editSale({ id: sale.id, ...fields }) : addSale(fields);
    };

    const openBoard = () => {
        haptics.signalSuccess();
        openRoute("Sales", { filter: "all" });
    };

    return (
        <FormScreen
            title={title}
            form={form}
            submitLabel="Save sale"
            onSubmit={saveSale}
            onSaved={sale ? undefined : openBoard}
            footer={<SalePreview portions={portions} />}
        >
            {rejectedMutation && (
                <RejectionBanner mutation={rejectedMutation} />
            )}
            <SaleItemField stock={stock} />
            <PriceFields />
            <PlatformFields feeRules={feeRules} />
            <DateField name="soldAt" label="Date" />
            <BuyerFields />
            <TextButton
                label="Edit fee estimates"
                onPress={() => navigation.navigate("FeeRules")}
            />
        </FormScreen>
    );
};

const LogSaleScreen = ({ route }) => {
    const title = route.params?.saleId ? "Edit sale" : "Log sale";
    return (
        <FormLoader title={title} readData={readSaleFormData}>
            {data => <SaleForm key={data.sale?.id} title={title} {...data} />}
        </FormLoader>
    );
};

export default LogSaleScreen;
