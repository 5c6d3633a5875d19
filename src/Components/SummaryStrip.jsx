import { Fragment } from "react";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles } from "../Config/theme";
import { radii, spacing, typography } from "../Config/tokens";
import AppText from "./AppText";
import { fitFontSize } from "./fitFontSize";
import Touchable from "./Touchable";

/**
 * The figures under the app bar. Each of `items` is { label, value, isHighlighted?, onPress? };
 * `value` is text, or undefined while it loads.
 */
const SummaryStrip = ({ items }) => {
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const values = items.map(item => String(item.value ?? "–"));

    // Amounts are never truncated, so the longest value sets the size of all.
    const fontSize = fitFontSize({
        characterCount: Math.max(...values.map(value => value.length)),
        width: (width - 2 * spacing.lg) / items.length - spacing.sm,
        maxFontSize: typography.title.fontSize,
    });

    return (
        <View style={styles.strip}>
            {items.map(({ label, isHighlighted, onPress }, index) => {
                const Cell = onPress ? Touchable : View;
                return (
                    <Fragment key={label}>
                        {index > 0 && <View style={styles.separator} />}
                        <Cell accessible onPress={onPress} style={styles.cell}>
                            <AppText
                                variant="title"
                                color={
                                    isHighlighted ? "accentText" : "onPrimary"
                                }
                                allowFontScaling={false}
                                style={{ fontSize }}
                            >
                                {values[index]}
                            </AppText>
                            <AppText
                                variant="caption"
                                color="onPrimary"
                                align="center"
                                maxFontSizeMultiplier={1.3}
                            >
                                {label}
                            </AppText>
                        </Cell>
                    </Fragment>
                );
            })}
        </View>
    );
};

export default SummaryStrip;

const useStyles = createThemedStyles(({ colors }) => ({
    strip: {
        flexDirection: "row",
        minHeight: 60,
        borderRadius: radii.card,
        backgroundColor: colors.headerInset,
    },
    cell: { flex: 1, alignItems: "center", paddingVertical: spacing.sm },
    separator: {
        alignSelf: "center",
        width: 1,
        height: 28,
        backgroundColor: colors.onPrimaryFaint,
    },
}));
