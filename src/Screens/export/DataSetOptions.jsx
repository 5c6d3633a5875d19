import Layers from "lucide-react-native/icons/layers";
import { StyleSheet, View } from "react-native";
import IconTile from "../../Components/IconTile";
import OptionCard from "../../Components/OptionCard";
import { spacing } from "../../Config/tokens";
import { formatCount, joinDetails } from "../../Domain/text";
import { routeIcons } from "../../Routes/menuGroups";

const OPTIONS = {
    all: {
        title: "Everything",
        icon: Layers,
        tone: "info",
        detail: "Best for tax time",
    },
    orders: { title: "Orders", icon: routeIcons.Orders, tone: "pending" },
    sales: {
        title: "Sales",
        icon: routeIcons.Sales,
        tone: "success",
        detail: "With refunds",
    },
    expenses: { title: "Expenses", icon: routeIcons.Expenses, tone: "warning" },
    inventory: { title: "Inventory", icon: routeIcons.Inventory, tone: "info" },
    packages: { title: "Packages", icon: routeIcons.Packages, tone: "pending" },
    taxes: { title: "Tax summary", icon: routeIcons.Taxes, tone: "success" },
};

const DataSetOptions = ({ rowCounts, value, onChange }) => (
    <View role="radiogroup" style={styles.options}>
        {Object.entries(OPTIONS).map(
            ([name, { title, icon, tone, detail }]) => (
                <OptionCard
                    key={name}
                    isSelected={name === value}
                    leading={<IconTile icon={icon} tone={tone} />}
                    title={title}
                    subtitle={joinDetails(
                        detail,
                        formatCount(rowCounts[name], "row"),
                    )}
                    onPress={() => onChange(name)}
                />
            ),
        )}
    </View>
);

export default DataSetOptions;

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});
