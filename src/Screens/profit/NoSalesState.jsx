import ChartColumn from "lucide-react-native/icons/chart-column";
import Plus from "lucide-react-native/icons/plus";
import EmptyState from "../../Components/EmptyState";
import { openRoute } from "../../Routes/navigation";

const NoSalesState = ({ year }) => (
    <EmptyState
        icon={ChartColumn}
        title={`No sales in ${year}`}
        message="Log a sale to see what each month and each item earned."
        action={{
            label: "Log a sale",
            icon: Plus,
            onPress: () => openRoute("LogSale"),
        }}
    />
);

export default NoSalesState;
