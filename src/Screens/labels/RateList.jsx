import dayjs from "dayjs";
import Truck from "lucide-react-native/icons/truck";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import OptionCard from "../../Components/OptionCard";
import Amount from "../../Components/privacy/Amount";
import FreeText from "../../Components/privacy/FreeText";
import SelectionMark from "../../Components/SelectionMark";
import Skeleton from "../../Components/Skeleton";
import StatusPill from "../../Components/StatusPill";
import { spacing } from "../../Config/tokens";
import { describeRateAdvantage, formatService } from "../../Domain/labels";
import { useIsOffline } from "../../stores/syncStore";

const RateCard = ({ rate, advantage, isSelected, onPress }) => (
    <OptionCard
        isSelected={isSelected}
        leading={<SelectionMark isSelected={isSelected} />}
        title={formatService(rate)}
        subtitle={rate.eta && `Arrives ${dayjs(rate.eta).format("ddd, MMM D")}`}
        trailing={
            <>
                <AppText weight="semiBold">
                    <Amount cents={rate.cost} />
                </AppText>
                {advantage && <StatusPill {...advantage} />}
            </>
        }
        onPress={onPress}
    />
);

const RateList = ({
    ratesQuery,
    missingInputMessage,
    selectedRate,
    onSelect,
}) => {
    const isOffline = useIsOffline();
    const { data: rates, error } = ratesQuery;

    if (isOffline) {
        return (
            <Banner
                tone="neutral"
                icon={WifiOff}
                title="Needs connection"
                message="Rates load when you’re back online."
            />
        );
    }
    if (missingInputMessage) {
        return <Banner icon={Truck} message={missingInputMessage} />;
    }
    if (error) {
        return (
            <Banner
                tone="danger"
                title="We couldn’t get rates"
                message={<FreeText text={error.message} />}
                action={{ label: "Retry", onPress: ratesQuery.refetch }}
            />
        );
    }
    if (!rates) {
        return <Skeleton />;
    }
    if (rates.length === 0) {
        return (
            <Banner
                tone="warning"
                title="No rates for this box"
                message="Check the addresses, weight and size."
            />
        );
    }
    return (
        <View role="radiogroup" style={styles.cards}>
            {rates.map(rate => (
                <RateCard
                    key={rate.token}
                    rate={rate}
                    advantage={describeRateAdvantage(rate, rates)}
                    isSelected={rate === selectedRate}
                    onPress={() => onSelect(rate)}
                />
            ))}
        </View>
    );
};

export default RateList;

const styles = StyleSheet.create({
    cards: { gap: spacing.sm },
});
