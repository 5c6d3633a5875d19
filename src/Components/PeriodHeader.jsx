import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";
import { useCalendar } from "../Config/team";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing } from "../Config/tokens";
import { formatPeriod } from "../Domain/periods";
import AppText from "./AppText";
import Icon from "./Icon";
import HeroAmount from "./privacy/HeroAmount";
import OptionSheet from "./sheets/OptionSheet";
import { useSheet } from "./sheets/useSheet";
import Touchable from "./Touchable";

/** A screen's main amount, beside a button that chooses its `period` among OptionSheet `options`. */
const PeriodHeader = ({
    label,
    cents,
    pickerTitle,
    period,
    options,
    onChange,
}) => {
    const styles = useStyles();
    const periodName = formatPeriod(period, useCalendar().today);
    const sheet = useSheet();

    return (
        <View style={styles.header}>
            <View accessible style={styles.figure}>
                <AppText variant="label" color="onPrimary">
                    {label}
                </AppText>
                <HeroAmount cents={cents} />
            </View>
            <Touchable
                aria-label={`${pickerTitle}: ${periodName}`}
                onPress={sheet.open}
                style={styles.target}
            >
                <View style={styles.pill}>
                    <AppText
                        variant="label"
                        color="onPrimary"
                        maxFontSizeMultiplier={1.3}
                    >
                        {periodName}
                    </AppText>
                    <Icon icon={ChevronDown} color="onPrimary" size={16} />
                </View>
            </Touchable>
            <OptionSheet
                {...sheet.props}
                title={pickerTitle}
                options={options}
                value={period}
                onChange={onChange}
            />
        </View>
    );
};

export default PeriodHeader;

const useStyles = createThemedStyles(({ colors }) => ({
    header: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        paddingLeft: spacing.xs,
        paddingBottom: spacing.xs,
    },
    figure: { flexGrow: 1 },
    target: { justifyContent: "center" },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        minHeight: 34,
        paddingLeft: spacing.row,
        paddingRight: 10,
        borderRadius: radii.pill,
        backgroundColor: colors.headerInset,
    },
}));
