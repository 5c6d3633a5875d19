import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import AppText from "../../Components/AppText";
import RowGroup from "../../Components/RowGroup";
import Section from "../../Components/Section";
import { formatNumber } from "../../Domain/text";
import LotRow from "../inventory/LotRow";

const INITIAL_LOT_COUNT = 5;

/** The purchases that supplied a sale. Each opens its form, where its cost can be corrected. */
const SaleLots = ({ sale }) => {
    const navigation = useNavigation();
    const [isExpanded, setIsExpanded] = useState(false);
    const lots = isExpanded ? sale.lots : sale.lots.slice(0, INITIAL_LOT_COUNT);
    const quantitiesByLot = new Map(
        sale.allocations.map(({ inventoryItemId, quantity }) => [
            inventoryItemId,
            quantity,
        ]),
    );
    return (
        <Section
            title="Sold from"
            action={
                lots.length < sale.lots.length && {
                    label: `See all ${sale.lots.length}`,
                    onPress: () => setIsExpanded(true),
                }
            }
        >
            <RowGroup>
                {lots.map(lot => (
                    <LotRow
                        key={lot.id}
                        hasChevron
                        lot={lot}
                        trailing={
                            <AppText weight="semiBold">
                                × {formatNumber(quantitiesByLot.get(lot.id))}
                            </AppText>
                        }
                        onPress={() =>
                            navigation.navigate("LotForm", {
                                inventoryItemId: lot.id,
                            })
                        }
                    />
                ))}
            </RowGroup>
        </Section>
    );
};

export default SaleLots;
