import { useState } from "react";
import { useWatch } from "react-hook-form";
import ChipField from "../../Components/forms/ChipField";
import DateField from "../../Components/forms/DateField";
import FormScreen from "../../Components/forms/FormScreen";
import TextField from "../../Components/forms/TextField";
import { useZodForm } from "../../Components/forms/useZodForm";
import { useServices } from "../../Config/services";
import { useTeam } from "../../Config/team";
import { useLocalWrite } from "../../Database/hooks";
import {
    createOrder,
    isDuplicateOrder,
    updateOrder,
} from "../../Database/orderEdits";
import {
    buildDraftOrder,
    buildOrderFields,
    buildOrderValues,
    compareItems,
    orderSchema,
} from "../../Domain/orderForm";
import { ORDER_STATUSES } from "../../Domain/orders";
import CostFields from "./CostFields";
import DeliveryFields from "./DeliveryFields";
import ItemFields from "./ItemFields";
import UsedLotsWarning from "./UsedLotsWarning";

const STATUS_OPTIONS = Object.entries(ORDER_STATUSES).map(
    ([value, { label }]) => ({ value, label }),
);

/** Edits the param `order` (from getOrder), or adds one, starting from the param `sourceEmail`. */
const OrderFormScreen = ({ navigation, route }) => {
    const { database } = useServices();
    const { currency, timeZone } = useTeam();
    const { order: savedOrder, sourceEmail } = route.params ?? {};
    const [order] = useState(
        savedOrder ?? buildDraftOrder({ sourceEmail, currency }),
    );
    const schema = orderSchema.refine(
        async values =>
            !(await isDuplicateOrder(database, { ...values, id: order.id })),
        { path: ["orderNumber"], message: "You already have this order." },
    );
    const form = useZodForm(schema, buildOrderValues(order, timeZone));
    const status = useWatch({ control: form.control, name: "status" });
    const addOrder = useLocalWrite(createOrder);
    const editOrder = useLocalWrite(updateOrder);

    const saveNewOrder = values =>
        addOrder({
            ...buildOrderFields(values, order, timeZone),
            items: compareItems([], values.items).createdItems,
            sourceEmail,
        });

    const saveEdits = (values, { items = values.items, ...editedValues }) =>
        editOrder({
            id: order.id,
            ...buildOrderFields(editedValues, order, timeZone),
            itemChanges: compareItems(order.items, items),
        });

    const openNewOrder = orderId =>
        navigation.replace("OrderDetail", { orderId });

    return (
        <FormScreen
            title={savedOrder ? "Edit order" : "Add an order"}
            form={form}
            submitLabel="Save order"
            // An edit to one field, such as the retailer, can resolve another field's error.
            allowsRetry
            onSubmit={savedOrder ? saveEdits : saveNewOrder}
            onSaved={savedOrder ? undefined : openNewOrder}
        >
            <TextField
                name="retailer"
                label="Retailer"
                placeholder="Target, Nike…"
                autoCapitalize="words"
                nextName="orderNumber"
            />
            <TextField
                name="orderNumber"
                label="Order number"
                hint="Later emails with this number update the order."
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <DateField name="orderedOn" label="Order date" />
            <ChipField name="status" label="Status" options={STATUS_OPTIONS} />
            {savedOrder && status === "canceled" && (
                <UsedLotsWarning orderIds={[order.id]} />
            )}
            <ItemFields />
            <CostFields isNewOrder={!savedOrder} />
            <DeliveryFields />
        </FormScreen>
    );
};

export default OrderFormScreen;
