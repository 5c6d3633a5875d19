import Banner from "../../Components/Banner";
import { describeUncostedSales } from "../../Domain/netProfit";
import { openRoute } from "../../Routes/navigation";

const UncostedSalesBanner = ({ saleCount }) =>
    saleCount > 0 && (
        <Banner
            tone="warning"
            title={describeUncostedSales(saleCount)}
            message="Not counted in profit yet."
            action={{
                label: "Show",
                onPress: () => openRoute("Sales", { filter: "needsCost" }),
            }}
        />
    );

export default UncostedSalesBanner;
