import ScreenLayout from "../../Components/layout/ScreenLayout";
import SuccessCardLayout from "../../Components/successCard/SuccessCardLayout";
import { useTeam } from "../../Config/team";
import { calculateSpend, formatStickRate } from "../../Domain/drops";
import { formatMoney } from "../../Domain/money";
import { formatProductName } from "../../Domain/products";
import { formatNumber } from "../../Domain/text";
import { useDrop } from "./useDrop";

const DropCardScreen = ({ route }) => {
    const { currency } = useTeam();
    const dropQuery = useDrop(route.params.dropId);
    const drop = dropQuery.data;
    if (!drop) {
        return <ScreenLayout title="Success card" query={dropQuery} />;
    }

    const { cents, unitCount, unknownOrderCount } = calculateSpend(
        drop.orders,
        currency,
    );
    const getFigures = showsAmounts => ({
        headline: `${formatNumber(drop.placedCount - drop.canceledCount)} of ${formatNumber(drop.placedCount)}`,
        caption: "orders went through",
        stats: [
            { label: "Stick rate", value: formatStickRate(drop) },
            { label: "Units", value: formatNumber(unitCount) },
            showsAmounts &&
                unknownOrderCount === 0 && {
                    label: "Spent",
                    value: formatMoney(cents, currency),
                },
        ].filter(Boolean),
    });

    return (
        <SuccessCardLayout
            badge={`${drop.retailer} drop`}
            title={formatProductName(drop)}
            getFigures={getFigures}
        />
    );
};

export default DropCardScreen;
