import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Tag from "lucide-react-native/icons/tag";
import { useEffect } from "react";
import { useController, useFormContext } from "react-hook-form";
import Card from "../../Components/Card";
import FieldError from "../../Components/forms/FieldError";
import Icon from "../../Components/Icon";
import IconTile from "../../Components/IconTile";
import ItemIcon from "../../Components/ItemIcon";
import ListRow from "../../Components/ListRow";
import { useFormatAmount } from "../../Components/privacy/useMasking";
import { calculateCost, countUnits } from "../../Domain/allocations";
import { describeUnitCost } from "../../Domain/lots";
import { formatProductName } from "../../Domain/products";
import { formatNumber, joinDetails } from "../../Domain/text";

function describeStock({ portions }, formatAmount) {
    const unitCount = countUnits(portions);
    if (unitCount === 0) {
        return "None left. Choose or add an item.";
    }
    const incomingCount = countUnits(
        portions.filter(({ status }) => status === "incoming"),
    );
    const cost = calculateCost(portions);
    return joinDetails(
        unitCount > incomingCount &&
            `${formatNumber(unitCount - incomingCount)} in stock`,
        incomingCount > 0 && `${formatNumber(incomingCount)} incoming`,
        describeUnitCost(cost && Math.round(cost / unitCount), formatAmount),
    );
}

/** The choice returns as a route param, so the form's `item` value only carries its error. */
const SaleItemField = ({ stock }) => {
    const navigation = useNavigation();
    const formatAmount = useFormatAmount();
    const { trigger } = useFormContext();
    const { fieldState, formState } = useController({ name: "item" });
    const { error } = fieldState;
    const isSaved = formState.isSubmitSuccessful;

    useEffect(() => {
        // A saved sale has taken its own units out of `stock`.
        if (stock && !isSaved) {
            trigger(["item", "quantity"]);
        }
    }, [stock, isSaved, trigger]);

    return (
        <>
            <Card>
                <ListRow
                    leading={
                        stock ? (
                            <ItemIcon title={stock.title} />
                        ) : (
                            <IconTile icon={Tag} />
                        )
                    }
                    title={stock ? formatProductName(stock) : "Choose an item"}
                    subtitle={
                        stock
                            ? describeStock(stock, formatAmount)
                            : "From your inventory"
                    }
                    subtitleLineCount={2}
                    trailing={<Icon icon={ChevronDown} />}
                    onPress={() => navigation.navigate("SaleProduct")}
                />
            </Card>
            {error && <FieldError message={error.message} />}
        </>
    );
};

export default SaleItemField;
