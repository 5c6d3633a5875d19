import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * `trailing` elements stack at the right. A pressable row without them gets a chevron.
 * `isMultiline` wraps the title and subtitle instead of truncating them.
 * `subtitleLineCount` lets only the subtitle wrap, for one that holds an amount.
 */
const ListRow = ({
    leading,
    title,
    titleColor,
    subtitle,
    trailing,
    onPress,
    hasChevron = Boolean(onPress) && !trailing,
    isDense = false,
    isMultiline = false,
    subtitleLineCount,
    ...containerProps
}) => {
    const Container = onPress ? Touchable : View;
    const lineCount = isMultiline ? undefined : 1;
    return (
        <Container
            onPress={onPress}
            style={[styles.row, isDense && styles.denseRow]}
            {...containerProps}
        >
            {leading}
            <View style={styles.texts}>
                <AppText
                    weight="medium"
                    color={titleColor}
                    numberOfLines={lineCount}
                >
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText
                        variant="caption"
                        color="textSecondary"
                        numberOfLines={subtitleLineCount ?? lineCount}
                    >
                        {subtitle}
                    </AppText>
                )}
            </View>
            {trailing && <View style={styles.trailing}>{trailing}</View>}
            {hasChevron && <Icon icon={ChevronRight} />}
        </Container>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: 64,
        paddingHorizontal: spacing.row,
        paddingVertical: 10,
    },
    denseRow: { minHeight: 52, paddingVertical: spacing.xs },
    texts: { flex: 1, gap: spacing.xxs },
    trailing: { alignItems: "flex-end", gap: spacing.xxs },
});
