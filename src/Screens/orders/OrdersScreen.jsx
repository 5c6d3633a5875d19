import CircleX from "lucide-react-native/icons/circle-x";
import ListFilter from "lucide-react-native/icons/list-filter";
import Banner from "../../Components/Banner";
import TopLevelActions from "../../Components/layout/TopLevelActions";
import SearchField from "../../Components/SearchField";
import { formatCount } from "../../Domain/text";
import { openRoute } from "../../Routes/navigation";
import { useNewCancellationCount } from "./CancellationsBadge";
import MonthFilter from "./MonthFilter";
import OrderBrowser from "./OrderBrowser";
import OrdersEmptyState from "./OrdersEmptyState";
import { useIsNarrowScreen } from "./useIsNarrowScreen";
import { useOrdersFilter } from "./useOrdersFilter";

const CancellationsNotice = ({ isFiltered, setCriteria }) => {
    const newCount = useNewCancellationCount();
    if (isFiltered) {
        return (
            <Banner
                icon={ListFilter}
                title="Showing new cancellations"
                action={{ label: "Show all", onPress: () => setCriteria({}) }}
            />
        );
    }
    return (
        newCount > 0 && (
            <Banner
                tone="danger"
                icon={CircleX}
                title={formatCount(newCount, "new cancellation")}
                action={{
                    label: "Show",
                    onPress: () => setCriteria({ hasNewCancellation: true }),
                }}
            />
        )
    );
};

const OrdersScreen = ({ route }) => {
    const placeholder = useIsNarrowScreen()
        ? "Order #, item, amount"
        : "Order #, item, address, amount";
    const { criteria, setCriteria, updateCriteria, filter } = useOrdersFilter(
        route.params,
    );
    return (
        <OrderBrowser
            isTopLevel
            title="Orders"
            actions={<TopLevelActions />}
            filter={filter}
            onStatusChange={status => updateCriteria({ status })}
            header={
                <SearchField
                    label="Search orders"
                    placeholder={placeholder}
                    value={criteria.searchText ?? ""}
                    onChangeText={searchText => updateCriteria({ searchText })}
                    trailing={
                        <MonthFilter
                            month={criteria.month}
                            onChange={month => updateCriteria({ month })}
                        />
                    }
                />
            }
            notice={
                <CancellationsNotice
                    isFiltered={criteria.hasNewCancellation}
                    setCriteria={setCriteria}
                />
            }
            emptyState={
                <OrdersEmptyState
                    criteria={criteria}
                    onClearSearch={() => updateCriteria({ searchText: "" })}
                    onClearFilters={() => setCriteria({})}
                />
            }
            floatingAction={{
                label: "Add an order",
                onPress: () => openRoute("OrderForm"),
            }}
        />
    );
};

export default OrdersScreen;
