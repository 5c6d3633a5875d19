import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import ProfitText from "../../Components/ProfitText";
import Touchable from "../../Components/Touchable";
import { spacing } from "../../Config/tokens";
import { formatNumber } from "../../Domain/text";
import { getItemName, getKnownProfit, openProduct } from "./productProfits";

const ColumnHeading = ({ label, style }) => (
    <AppText variant="micro" color="textSecondary" style={style}>
        {label}
    </AppText>
);

const TopItemsTable = ({ year, rows }) => (
    <Card>
        <View style={[styles.row, styles.headings]}>
            <ColumnHeading
                label={rows.length > 1 ? `Top ${rows.length} of ${year}` : year}
                style={styles.name}
            />
            <ColumnHeading label="Sold" style={styles.quantity} />
            <ColumnHeading label="Profit" style={styles.profit} />
        </View>
        {rows.map(row => (
            <Fragment key={row.id}>
                <Divider />
                <Touchable onPress={() => openProduct(row)} style={styles.row}>
                    <AppText
                        variant="label"
                        numberOfLines={1}
                        style={styles.name}
                    >
                        {getItemName(row)}
                    </AppText>
                    <AppText
                        variant="label"
                        color="textSecondary"
                        style={styles.quantity}
                    >
                        {formatNumber(row.soldQuantity)}
                    </AppText>
                    <ProfitText
                        variant="label"
                        cents={getKnownProfit(row)}
                        style={styles.profit}
                    />
                </Touchable>
            </Fragment>
        ))}
    </Card>
);

export default TopItemsTable;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    headings: { minHeight: 32 },
    name: { flex: 1 },
    quantity: { textAlign: "right" },
    profit: { minWidth: 88, textAlign: "right" },
});
