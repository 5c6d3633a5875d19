import CopyCheck from "lucide-react-native/icons/copy-check";
import { StyleSheet, View } from "react-native";
import IconButton from "../../Components/IconButton";
import CardList from "../../Components/layout/CardList";
import ScreenLayout from "../../Components/layout/ScreenLayout";
import { useCalendar } from "../../Config/team";
import { spacing } from "../../Config/tokens";
import { formatDayHeading } from "../../Domain/dateLabels";
import { formatCount, formatNumber } from "../../Domain/text";
import BulkActions from "./BulkActions";
import OrderRow from "./OrderRow";
import SelectionActions from "./SelectionActions";
import StatusChips from "./StatusChips";
import { useOrderList } from "./useOrderList";
import { useSelection } from "./useSelection";

/**
 * A screen of the orders that match `filter`: status chips, date groups and multi-select.
 * `notice` appears under the chips. It also takes ScreenLayout's props.
 */
const OrderBrowser = ({
    filter,
    onStatusChange,
    title,
    actions,
    notice,
    emptyState,
    floatingAction,
    ...layoutProps
}) => {
    const calendar = useCalendar();
    const selection = useSelection();
    const { ordersQuery, statusCounts } = useOrderList(filter);
    const hasRows = ordersQuery.data?.length > 0;

    const getSection = ({ day, dayOrderCount }) => ({
        isMinor: true,
        title: formatDayHeading(day, calendar),
        detail: formatCount(dayOrderCount, "order"),
    });

    const renderOrder = order => {
        const toggleOrder = () => selection.toggleId(order.id);
        return selection.isActive ? (
            <OrderRow
                order={order}
                isSelected={selection.ids.includes(order.id)}
                onPress={toggleOrder}
                onLongPress={toggleOrder}
            />
        ) : (
            <OrderRow order={order} onLongPress={toggleOrder} />
        );
    };

    const modeProps = selection.isActive
        ? {
              title: `${formatNumber(selection.ids.length)} selected`,
              navigationButton: "none",
              actions: (
                  <SelectionActions filter={filter} selection={selection} />
              ),
              footer: (
                  <BulkActions
                      orderIds={selection.ids}
                      onDone={selection.endSelection}
                  />
              ),
          }
        : {
              title,
              actions: (
                  <>
                      {hasRows && (
                          <IconButton
                              icon={CopyCheck}
                              label="Select orders"
                              onPress={() => selection.selectIds([])}
                          />
                      )}
                      {actions}
                  </>
              ),
          };

    return (
        <ScreenLayout query={ordersQuery} {...layoutProps} {...modeProps}>
            <CardList
                query={ordersQuery}
                filterKey={JSON.stringify(filter)}
                renderRow={renderOrder}
                getSection={getSection}
                header={
                    <View style={styles.header}>
                        <StatusChips
                            counts={statusCounts}
                            status={filter.status}
                            onChange={onStatusChange}
                        />
                        {notice}
                    </View>
                }
                emptyState={<View style={styles.emptyState}>{emptyState}</View>}
                floatingAction={
                    hasRows && !selection.isActive && floatingAction
                }
            />
        </ScreenLayout>
    );
};

export default OrderBrowser;

const styles = StyleSheet.create({
    header: { gap: spacing.md, marginBottom: spacing.xs },
    emptyState: { marginTop: spacing.xxl },
});
