import Button from "../../Components/Button";
import { openRoute } from "../../Routes/navigation";
import OrderRow from "../orders/OrderRow";
import EntryBody from "./EntryBody";

const OrderEntry = ({ entry: order }) => (
    <>
        <OrderRow order={order} />
        <EntryBody explanation={order.reviewReason}>
            <Button
                isCompact
                variant="tonal"
                label="Check order"
                onPress={() => openRoute("OrderDetail", { orderId: order.id })}
            />
        </EntryBody>
    </>
);

export default OrderEntry;
